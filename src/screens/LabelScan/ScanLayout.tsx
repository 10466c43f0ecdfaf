import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';
import { useTheme } from '../../theme/theme';

interface ScanLayoutProps {
  primaryAction?: ReactNode;
  /** At large text sizes these scroll with the content, which they would otherwise cover. */
  otherActions?: ReactNode;
  children: ReactNode;
}

/** The frame of each step before the review. */
export function ScanLayout({ primaryAction, otherActions, children }: ScanLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const footer = primaryAction !== undefined && (
    <>
      {primaryAction}
      {!isLargeText && otherActions}
    </>
  );
  return (
    <StackScreen title="Scan label" onBack={() => navigation.goBack()} footer={footer}>
      {children}
      {isLargeText && otherActions}
    </StackScreen>
  );
}
