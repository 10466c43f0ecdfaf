import { useEffect, useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { PREVIEW_READY_MESSAGE, type PreviewHandle } from '../previewHandle';
import { removeAppliedParameters } from '../urlParameters';
import { usePageColorScheme } from '../usePageColorScheme';
import { ControlPanel } from './ControlPanel';

export const PHONE_FRAME_NAME = 'phone';

function Sidebar({ preview }: { preview: PreviewHandle }): ReactElement {
  usePageColorScheme(useSyncExternalStore(preview.subscribe, preview.getSettings).theme);
  return (
    <aside aria-label="Preview controls">
      <header>
        <h1>Medication Organizer</h1>
        <p className="muted">The real app on a simulated phone. Its data stays in this browser.</p>
      </header>
      <ControlPanel preview={preview} />
    </aside>
  );
}

/** The phone beside its control panel. An iframe gives the app a phone-sized window, which also bounds its modals. */
export function DeskPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [frameUrl] = useState(location.href);
  const [preview, setPreview] = useState<PreviewHandle>();

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data !== PREVIEW_READY_MESSAGE) return;
      window.preview = frameRef.current?.contentWindow?.preview;
      setPreview(window.preview);
      removeAppliedParameters();
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <div className="preview-ui desk">
      <iframe ref={frameRef} className="phone-frame" name={PHONE_FRAME_NAME} title="Phone" src={frameUrl} />
      {preview ? <Sidebar preview={preview} /> : <aside />}
    </div>
  );
}
