import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ScanPhoto } from '../../domain/scan/scanPhoto';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { LabelPhotos } from './LabelPhotos';
import { ScanLayout } from './ScanLayout';

const MESSAGE = 'Reading the label…';

export function ScanProgress({ photos }: { photos: readonly ScanPhoto[] }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(MESSAGE);
  return (
    <ScanLayout>
      <LabelPhotos photos={photos.map((photo) => ({ ...photo, highlights: [] }))} />
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text role="heading" variant="item" style={styles.message}>
          {MESSAGE}
        </Text>
      </View>
      <LoadingState />
    </ScanLayout>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  message: { flexShrink: 1 },
});
