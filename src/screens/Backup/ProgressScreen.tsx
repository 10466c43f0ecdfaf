import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressRing } from '../../components/ProgressRing';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/layout';

interface ProgressScreenProps {
  screenTitle: string;
  title: string;
  progress: number;
  onCancel: () => void;
}

export function ProgressScreen({ screenTitle, title, progress, onCancel }: ProgressScreenProps): ReactElement {
  useAnnouncement(title);
  const percentage = Math.round(progress * 100);
  return (
    <StackScreen title={screenTitle} footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <View style={styles.content}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.ring}
        >
          <ProgressRing progress={progress} size={132} strokeWidth={10}>
            <Text variant="title" maxScale={1.3}>{`${percentage}%`}</Text>
          </ProgressRing>
        </View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          Keep the app open.
        </Text>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  ring: { alignSelf: 'center', marginBottom: SPACING.lg },
});
