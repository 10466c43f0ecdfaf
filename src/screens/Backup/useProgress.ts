import { useEffect, useRef, useState } from 'react';
import type { ProgressOptions } from '../../actions/backup/progress';

interface ProgressControls {
  /** From 0 to 1, or null while no operation runs. */
  progress: number | null;
  /** Resolves with null when the operation was canceled. */
  track: <Result>(operation: (options: ProgressOptions) => Promise<Result>) => Promise<Result | null>;
  cancel: () => void;
}

/** Follows one long operation at a time. Unmounting cancels it. */
export function useProgress(): ProgressControls {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    cancel: () => controllerRef.current?.abort(),
    async track(operation) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);
      try {
        // Whole percentages keep the number of renders at 100.
        const onProgress = (value: number): void => setProgress(Math.floor(value * 100) / 100);
        return await operation({ signal: controller.signal, onProgress });
      } catch (error) {
        if (controller.signal.aborted) return null;
        throw error;
      } finally {
        setProgress(null);
      }
    },
  };
}
