import { useState, type ReactElement } from 'react';
import { createDateFormatter } from '../../src/domain/time/dateFormatter';
import { toLocalDateTime } from '../../src/domain/time/instant';
import { ControlPanel } from '../panel/ControlPanel';
import type { PreviewHandle } from '../previewHandle';
import { usePreviewChanges } from '../usePreviewChanges';
import { NotificationBanners } from './NotificationBanners';
import { Sheet } from './Sheet';

export const SAFE_AREA_INSETS = { top: 50, right: 0, bottom: 34, left: 0 };

function SignalAndBattery(): ReactElement {
  return (
    <svg width="56" height="13" viewBox="0 0 56 13" fill="currentColor" aria-hidden>
      {[4, 6.5, 9, 12].map((height, index) => (
        <rect key={height} x={index * 5} y={12.5 - height} width="3.2" height={height} rx="1" />
      ))}
      <rect x="28.5" y="0.5" width="24" height="12" rx="3.8" fill="none" stroke="currentColor" opacity="0.45" />
      <rect x="30.5" y="2.5" width="17" height="8" rx="2" />
      <rect x="53.8" y="4.5" width="1.6" height="4" rx="0.8" opacity="0.45" />
    </svg>
  );
}

/** What the operating system draws over the app. The status bar opens the control panel, for narrow windows. */
export function SystemOverlay({ preview }: { preview: PreviewHandle }): ReactElement {
  usePreviewChanges(preview);
  const [isPanelOpen, setPanelOpen] = useState(false);
  const { formatTime } = createDateFormatter(preview.services.device.getLocale());

  return (
    <>
      <button
        className="status-bar"
        style={{ height: SAFE_AREA_INSETS.top }}
        aria-label="Preview controls"
        onClick={() => setPanelOpen(true)}
      >
        {formatTime(toLocalDateTime(preview.clock.getNow()).time).replace(/\s[AP]M$/, '')}
        <SignalAndBattery />
      </button>
      <div className="home-indicator" />
      {preview.getSettings().banners && <NotificationBanners preview={preview} />}
      {isPanelOpen && (
        <Sheet label="Preview controls" onClose={() => setPanelOpen(false)}>
          <button className="button" onClick={() => setPanelOpen(false)}>
            Back to the app
          </button>
          <ControlPanel preview={preview} />
        </Sheet>
      )}
    </>
  );
}
