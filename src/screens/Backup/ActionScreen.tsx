import type { ReactElement, ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';
import { useTheme } from '../../theme/theme';

interface ActionScreenProps {
  title: string;
  onBack?: () => void;
  button?: ReactElement;
  children: ReactNode;
}

/** At large text sizes `button` follows the content, so that it is not pressed while a warning is still off screen. */
export function ActionScreen({ title, onBack, button, children }: ActionScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <StackScreen title={title} onBack={onBack} footer={isLargeText ? undefined : button}>
      {children}
      {isLargeText && button}
    </StackScreen>
  );
}
