import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PHOTO_KIND_LABELS, type PhotoFile } from '../../domain/medication/photoFile';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';

/** Three fit in a row on a 360-point screen. */
export const THUMBNAIL_SIZE = 100;

interface PhotoThumbnailProps {
  photo: PhotoFile;
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, label, onPress }: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const uri = useServices().files.getUri(photo.filePath);
  const [isUnreadable, setIsUnreadable] = useState(false);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {isUnreadable ? (
        <Icon icon={ImageOff} color="textSecondary" size={26} />
      ) : (
        <Image aria-hidden source={{ uri }} onError={() => setIsUnreadable(true)} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.caption}>
        <Text variant="label" color="text" maxScale={1.4}>
          {PHOTO_KIND_LABELS[photo.kind]}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  caption: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingVertical: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceMuted,
  },
}));
