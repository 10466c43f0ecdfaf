import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageStyle } from 'react-native';
import type { Frame, SourcePhoto } from '../../domain/scan/scanPhoto';
import { getViewport } from '../../domain/scan/viewport';
import { useServices } from '../../services/ServicesContext';
import { COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/layout';

/** A label is white in dark mode too, so these colors do not follow the theme. */
const HIGHLIGHT_COLORS = { borderColor: COLORS.light.primary, backgroundColor: `${COLORS.light.primary}20` };

function getPosition(frame: Frame, viewport: Frame): ImageStyle {
  return {
    position: 'absolute',
    left: `${(100 * (frame.left - viewport.left)) / viewport.width}%`,
    top: `${(100 * (frame.top - viewport.top)) / viewport.height}%`,
    width: `${(100 * frame.width) / viewport.width}%`,
    height: `${(100 * frame.height) / viewport.height}%`,
  };
}

/** Shows the part of `photo` that has its highlights. */
export function LabelPhoto({ photo, aspectRatio }: { photo: SourcePhoto; aspectRatio: number }): ReactElement {
  const styles = useStyles();
  const source = { uri: useServices().files.getUri(photo.filePath) };
  const viewport = getViewport(photo, aspectRatio);
  return (
    <View aria-hidden style={[styles.viewport, { aspectRatio }]}>
      <Image source={source} style={getPosition({ ...photo, left: 0, top: 0 }, viewport)} />
      {photo.highlights.map((frame, index) => (
        <View key={index} testID="label-highlight" style={getPosition(frame, viewport)}>
          <View style={styles.highlight} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  highlight: {
    position: 'absolute',
    top: -3,
    right: -4,
    bottom: -3,
    left: -4,
    borderRadius: 5,
    borderWidth: 1.5,
    ...HIGHLIGHT_COLORS,
  },
}));
