import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { SourcePhoto } from '../../domain/scan/scanPhoto';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { LabelPhoto } from './LabelPhoto';

const SINGLE_ASPECT_RATIO = 2.45;
const SHARED_ASPECT_RATIO = 1.3;

/** Shows the photos of a scan side by side. A tap opens the full-screen viewer. */
export function LabelPhotos({ photos }: { photos: SourcePhoto[] }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isSingle = photos.length === 1;
  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.filePath}
          aria-label={isSingle ? 'View label photo' : `View label photo ${index + 1} of ${photos.length}`}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          style={styles.photo}
        >
          <LabelPhoto photo={photo} aspectRatio={isSingle ? SINGLE_ASPECT_RATIO : SHARED_ASPECT_RATIO} />
          {photo.highlights.length === 0 && (
            <View style={styles.expandMark}>
              <Icon icon={Maximize2} color="onInverseSurface" size={14} strokeWidth={2.5} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  photo: { flex: 1 },
  expandMark: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: 7,
    borderRadius: RADIUS.round,
    backgroundColor: colors.inverseSurface,
  },
}));
