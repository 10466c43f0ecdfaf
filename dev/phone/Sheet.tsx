import type { ReactElement, ReactNode } from 'react';

interface SheetProps {
  label: string;
  children: ReactNode;
  onClose: () => void;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A modal bottom sheet in the browser's top layer, and so above the app's own modals. */
export function Sheet({ label, children, onClose }: SheetProps): ReactElement {
  return (
    <dialog ref={showModal} className="preview-ui system-sheet" aria-label={label} onClose={onClose}>
      {children}
    </dialog>
  );
}
