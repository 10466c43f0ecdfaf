import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Reveal } from '../../components/Reveal';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { describePhoto, PHOTO_KIND_LABELS } from '../../domain/medication/photoFile';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/layout';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photos, initialIndex } = route.params;
  const { files } = useServices();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  if (photo === undefined) throw new RangeError(`index ${index} is outside photos of length ${photos.length}`);

  function showAdjacentPhoto(direction: -1 | 1): void {
    setIndex((currentIndex) => Math.min(photos.length - 1, Math.max(0, currentIndex + direction)));
  }

  const pager = (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        variant="surface"
        isDisabled={index === 0}
        onPress={() => showAdjacentPhoto(-1)}
      />
      <Text aria-live="polite" variant="secondary" weight="semibold">{`${index + 1} of ${photos.length}`}</Text>
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        variant="surface"
        isDisabled={index === photos.length - 1}
        onPress={() => showAdjacentPhoto(1)}
      />
    </View>
  );

  return (
    <StackScreen
      title={`${PHOTO_KIND_LABELS[photo.kind]} photo`}
      onBack={() => navigation.goBack()}
      isScrollable={false}
      footer={photos.length > 1 && pager}
    >
      <Reveal key={photo.filePath} distance={0} style={styles.photo}>
        <ZoomablePhoto
          uri={files.getUri(photo.filePath)}
          label={describePhoto(photo, index, photos.length)}
          onSwipe={showAdjacentPhoto}
        />
      </Reveal>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
