import { useSyncExternalStore, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { App } from '../../src/App';
import type { PreviewHandle } from '../previewHandle';
import { usePageColorScheme } from '../usePageColorScheme';
import { SAFE_AREA_INSETS, SystemOverlay } from './SystemOverlay';

export function Phone({ preview }: { preview: PreviewHandle }): ReactElement {
  const { theme, fontScale } = useSyncExternalStore(preview.subscribe, preview.getSettings);
  const colorScheme = usePageColorScheme(theme);
  return (
    <>
      <App
        services={preview.services}
        colorScheme={colorScheme}
        fontScale={fontScale}
        safeAreaInsets={SAFE_AREA_INSETS}
      />
      {createPortal(
        <aside className="preview-ui" aria-label="Simulated phone">
          <SystemOverlay preview={preview} />
        </aside>,
        document.body,
      )}
    </>
  );
}
