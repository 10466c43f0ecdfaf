import { useEffect, useReducer } from 'react';
import type { PreviewHandle } from './previewHandle';

/** Renders the component again after each change of the phone's settings, clock or notifications. */
export function usePreviewChanges(preview: PreviewHandle): void {
  const [, countChange] = useReducer((changeCount: number) => changeCount + 1, 0);
  useEffect(() => preview.subscribe(countChange), [preview]);
}
