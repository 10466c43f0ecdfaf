import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePhoto, type PhotoFile } from '../../domain/medication/photoFile';
import { SPACING } from '../../theme/layout';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoStripProps {
  photos: readonly PhotoFile[];
  /** A control that lies over a thumbnail. */
  renderOverlay?: (photo: PhotoFile, label: string) => ReactNode;
  /** Tiles that follow the thumbnails. */
  children?: ReactNode;
}

/** Thumbnails that open the full-screen viewer. Renders nothing when it has no content. */
export function PhotoStrip({ photos, renderOverlay, children }: PhotoStripProps): ReactElement | null {
  const navigation = useNavigation();
  if (photos.length === 0 && !children) return null;
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => {
        const label = describePhoto(photo, index, photos.length);
        return (
          <View key={photo.filePath}>
            <PhotoThumbnail
              photo={photo}
              label={label}
              onPress={() => navigation.navigate('PhotoViewer', { photos: [...photos], initialIndex: index })}
            />
            {renderOverlay?.(photo, label)}
          </View>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });
