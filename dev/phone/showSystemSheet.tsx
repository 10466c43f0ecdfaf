import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { Sheet } from './Sheet';

interface SystemSheetOptions<Choice> {
  title: string;
  message?: string;
  content?: ReactNode;
  /** Each is a button that closes the sheet with its value. */
  choices?: { label: string; value: Choice }[];
  fileInput?: { label: string; accept?: string; toChoice: (file: File) => Choice };
  cancelLabel?: string;
}

/** Stands in for a screen of the operating system. Resolves with the user's choice, or null on cancel. */
export function showSystemSheet<Choice>(options: SystemSheetOptions<Choice>): Promise<Choice | null> {
  const { title, message, content, choices = [], fileInput, cancelLabel = 'Cancel' } = options;
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise((resolve) => {
    function closeSheet(choice: Choice | null): void {
      root.unmount();
      container.remove();
      resolve(choice);
    }

    root.render(
      <Sheet label={title} onClose={() => closeSheet(null)}>
        <header>
          <h2>{title}</h2>
          <p className="muted">{message}</p>
        </header>
        {content}
        {fileInput && (
          <label className="button primary">
            {fileInput.label}
            <input
              type="file"
              accept={fileInput.accept}
              onChange={({ target }) => closeSheet(target.files?.[0] ? fileInput.toChoice(target.files[0]) : null)}
            />
          </label>
        )}
        {choices.map(({ label, value }) => (
          <button key={label} className="button" onClick={() => closeSheet(value)}>
            {label}
          </button>
        ))}
        <button className="button muted" onClick={() => closeSheet(null)}>
          {cancelLabel}
        </button>
      </Sheet>,
    );
  });
}
