import { useEffect, useState, type ReactElement } from 'react';
import { createPreview } from '../createPreview';
import { PREVIEW_READY_MESSAGE, type PreviewHandle } from '../previewHandle';
import { parseUrlParameters, removeAppliedParameters } from '../urlParameters';
import { Phone } from './Phone';

async function startPreview(): Promise<PreviewHandle> {
  document.body.classList.add('phone');
  const preview = await createPreview(parseUrlParameters(location.search));
  removeAppliedParameters();
  window.preview = preview;
  window.parent.postMessage(PREVIEW_READY_MESSAGE, location.origin);
  return preview;
}

/** The app in the whole window, which is either a narrow browser window or the frame on the desk page. */
export function PhonePage(): ReactElement | null {
  const [result, setResult] = useState<PreviewHandle | Error | null>(null);
  useEffect(() => {
    // Fast Refresh runs this effect again, and must not start a second phone.
    const startup = window.preview ? Promise.resolve(window.preview) : startPreview();
    startup.then(setResult, (error: unknown) => setResult(error instanceof Error ? error : new Error(String(error))));
  }, []);

  if (!(result instanceof Error)) return result && <Phone preview={result} />;
  return (
    <div className="preview-ui startup-error" role="alert">
      <h1>The preview could not start</h1>
      <p>{result.message}</p>
      <a className="button" href="?reset=1">
        Erase its data and start again
      </a>
    </div>
  );
}
