import type { ReactElement } from 'react';
import { formatInstant, NotificationCard } from '../phone/NotificationCard';
import type { PreviewHandle } from '../previewHandle';
import { Section } from './controls';

const TRIGGER_LABELS = { daily: 'repeats daily', weekly: 'repeats weekly', once: 'once', instant: 'once' };

export function NotificationsSection({ preview }: { preview: PreviewHandle }): ReactElement {
  const { notificationSystem } = preview;
  const pending = notificationSystem.listPending();
  const delivered = notificationSystem.listDelivered().reverse();

  return (
    <>
      <Section title={`Pending notifications (${pending.length})`}>
        {pending.length === 0 && <p className="muted">Add a medication with a schedule to see its reminders here.</p>}
        <ul tabIndex={0}>
          {pending.map(({ identifier, title, body, trigger, firesAt }) => (
            <li key={identifier} className="pending-notification" title={body}>
              {title}
              <small className="muted">
                {firesAt === null ? 'No alarm' : formatInstant(preview, firesAt)} · {TRIGGER_LABELS[trigger.kind]}
              </small>
            </li>
          ))}
        </ul>
      </Section>
      {delivered.length > 0 && (
        <Section title={`Delivered notifications (${delivered.length})`}>
          <ul>
            {delivered.map((notification) => (
              <NotificationCard
                key={notification.identifier}
                preview={preview}
                notification={notification}
                onClose={() => void notificationSystem.scheduler.dismiss(notification.identifier)}
              />
            ))}
          </ul>
        </Section>
      )}
    </>
  );
}
