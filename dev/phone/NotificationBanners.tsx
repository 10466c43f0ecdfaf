import { useEffect, useState, type ReactElement } from 'react';
import type { PreviewHandle } from '../previewHandle';
import type { PresentedNotification } from '../standIns/notificationSystemState';
import { NotificationCard } from './NotificationCard';

const MAX_BANNER_COUNT = 3;

/** Shows the notifications of the latest delivery time, until the user or the app removes them. */
export function NotificationBanners({ preview }: { preview: PreviewHandle }): ReactElement | null {
  const { notificationSystem } = preview;
  const [banners, setBanners] = useState<PresentedNotification[]>([]);

  useEffect(
    () =>
      notificationSystem.subscribeToDeliveries((notification) =>
        setBanners((previous) => [
          ...previous.filter(({ deliveredAt }) => deliveredAt === notification.deliveredAt),
          notification,
        ]),
      ),
    [notificationSystem],
  );

  const delivered = notificationSystem.listDelivered();
  const visibleBanners = banners.filter((banner) => delivered.includes(banner)).slice(0, MAX_BANNER_COUNT);
  if (visibleBanners.length === 0) return null;
  return (
    <section aria-label="Notification banners">
      <ul className="banners">
        {visibleBanners.map((banner) => (
          <NotificationCard
            key={banner.identifier}
            preview={preview}
            notification={banner}
            onClose={() => setBanners(banners.filter((otherBanner) => otherBanner !== banner))}
          />
        ))}
      </ul>
    </section>
  );
}
