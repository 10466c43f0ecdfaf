import {
  createContext,
  use,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import type { ChoiceOption } from './choice';
import { Dialog, type DialogButton, type DialogProps } from './Dialog';
import { Overlay, OverlayProvider } from './OverlayProvider';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface ConfirmRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ChooseRequest<Value> extends DialogText {
  options: readonly (ChoiceOption<Value> & { isDestructive?: boolean })[];
}

interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm: (request: ConfirmRequest) => Promise<boolean>;
  /** Resolves to null when the user cancels or dismisses the dialog. */
  choose: <const Value>(request: ChooseRequest<Value>) => Promise<Value | null>;
  /** Shows a message with one OK button. */
  inform: (request: Omit<DialogText, 'cancelLabel'>) => Promise<void>;
}

type QueuedDialog = DialogProps & { id: number };

function createDialogs(setQueue: Dispatch<SetStateAction<QueuedDialog[]>>): Dialogs {
  let nextId = 0;

  function choose<Value>({ options, cancelLabel = 'Cancel', ...text }: ChooseRequest<Value>): Promise<Value | null> {
    const id = nextId++;
    return new Promise((resolve) => {
      function close(value: Value | null): void {
        setQueue((queue) => queue.filter((dialog) => dialog.id !== id));
        resolve(value);
      }
      const safeVariant = options.length === 1 ? 'primary' : 'tinted';
      const buttons = options.map<DialogButton>(({ label, value, isDestructive }) => ({
        label,
        variant: isDestructive ? 'destructive' : safeVariant,
        onPress: () => close(value),
      }));
      const onDismiss = (): void => close(null);
      buttons.push({ label: cancelLabel, variant: 'secondary', onPress: onDismiss });
      setQueue((queue) => [...queue, { ...text, id, buttons, onDismiss }]);
    });
  }

  return {
    choose,
    async confirm({ confirmLabel, isDestructive, ...text }) {
      return (await choose({ ...text, options: [{ label: confirmLabel, value: true, isDestructive }] })) ?? false;
    },
    async inform(text) {
      await choose({ ...text, options: [], cancelLabel: 'OK' });
    },
  };
}

const DialogContext = createContext<Dialogs | null>(null);

/** Hosts dialogs, one at a time in the order requested, and the sheets of `children`. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [[dialog], setQueue] = useState<QueuedDialog[]>([]);
  const [dialogs] = useState(() => createDialogs(setQueue));
  return (
    <DialogContext value={dialogs}>
      <OverlayProvider>
        {children}
        {dialog && (
          <Overlay key={dialog.id}>
            <Dialog {...dialog} />
          </Overlay>
        )}
      </OverlayProvider>
    </DialogContext>
  );
}

export function useDialog(): Dialogs {
  const dialogs = use(DialogContext);
  if (dialogs === null) throw new Error('useDialog requires a DialogProvider');
  return dialogs;
}
