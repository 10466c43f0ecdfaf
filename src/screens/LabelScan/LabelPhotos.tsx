import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import type { SourcePhoto } from '../../domain/scan/scanPhoto';
import { SPACING } from '../../theme/layout';
import { LabelPhoto } from './LabelPhoto';

const SINGLE_ASPECT_RATIO = 2.1;
const SHARED_ASPECT_RATIO = 1.3;

/** Shows the photos of a scan side by side. A tap opens the full-screen viewer. */
export function LabelPhotos({ photos }: { photos: SourcePhoto[] }): ReactElement {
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
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm }, photo: { flex: 1 } });
