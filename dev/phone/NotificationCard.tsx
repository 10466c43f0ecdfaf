import type { ReactElement } from 'react';
import { toLocalDateTime, type Instant } from '../../src/domain/time/instant';
import { createDateFormatter } from '../../src/domain/time/dateFormatter';
import type { NotificationResponse } from '../../src/services/notificationScheduler';
import type { PreviewHandle } from '../previewHandle';
import type { PresentedNotification } from '../standIns/notificationSystemState';

export function formatInstant(preview: PreviewHandle, instant: Instant): string {
  const { formatDate, formatTime } = createDateFormatter(preview.services.device.getLocale());
  const { date, time } = toLocalDateTime(instant);
  return `${formatDate(date, 'weekdayMonthDay')}, ${formatTime(time)}`;
}

interface NotificationCardProps {
  preview: PreviewHandle;
  notification: PresentedNotification;
  /** Called after a response and by the close button. */
  onClose: () => void;
}

export function NotificationCard({ preview, notification, onClose }: NotificationCardProps): ReactElement {
  function respond(action: NotificationResponse['action']): void {
    preview.notificationSystem.respond(notification.identifier, action);
    onClose();
  }

  return (
    <li className="notification">
      <button className="notification-content" onClick={() => respond('open')}>
        <strong>{notification.title}</strong>
        <span>{notification.body}</span>
        <small className="muted">{formatInstant(preview, notification.deliveredAt)}</small>
      </button>
      <button className="notification-close" aria-label="Close notification" onClick={onClose}>
        ×
      </button>
      {notification.hasDoseActions && (
        <div className="button-row">
          <button className="button" onClick={() => respond('taken')}>
            Taken
          </button>
          <button className="button" onClick={() => respond('snooze')}>
            Snooze
          </button>
        </div>
      )}
    </li>
  );
}
