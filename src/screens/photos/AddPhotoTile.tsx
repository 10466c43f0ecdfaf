import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { THUMBNAIL_SIZE } from './PhotoThumbnail';

interface AddPhotoTileProps {
  label: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ label, isBusy, isDisabled, onPress }: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} aria-busy={isBusy} isDisabled={isDisabled} onPress={onPress} style={styles.tile}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={Camera} color="primary" size={24} />
      )}
      <Text variant="label" weight="bold" color="primary" align="center" maxScale={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: isLargeText ? SPACING.xs : SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primarySoft,
  },
}));
