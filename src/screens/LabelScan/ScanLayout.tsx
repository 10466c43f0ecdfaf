import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackScreen } from '../../components/Screen';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

/** A step before the review. At large text sizes `actions` scroll with the content, which they would otherwise cover. */
export function ScanLayout({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  return (
    <StackScreen title="Scan label" onBack={() => navigation.goBack()} footer={!isLargeText && actions}>
      {children}
      {isLargeText && <View style={styles.actions}>{actions}</View>}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
