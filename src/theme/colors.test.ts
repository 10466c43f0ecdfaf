import { PERSON_COLORS } from '../domain/person/person';
import { COLORS, TONE_COLORS } from './colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textSecondary', 'primary', 'taken', 'late', 'missed'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...listPairs(['text', 'textSecondary'], ['track', 'primarySoft', 'takenSoft', 'lateSoft', 'missedSoft']),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['text', 'thumb'],
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
];
const GRAPHIC_PAIRS = listPairs(['borderStrong', 'morning', 'afternoon', 'evening'], ['background', 'surface']);

describe.each(Object.entries(COLORS))('%s colors', (_colorScheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('gives a %s graphic on %s a contrast of at least 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });

  it.each(PERSON_COLORS)('gives an initial on $name a contrast of at least 4.5', ({ value }) => {
    expect(getContrastRatio(colors.onPersonColor, value)).toBeGreaterThanOrEqual(4.5);
  });
});
