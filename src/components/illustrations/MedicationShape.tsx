import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { IconShape } from '../../domain/medication/forms';
import type { MedicationPalette } from '../../theme/medicationColors';
import { RoundedRect } from './RoundedRect';

type ShapeColors = Omit<MedicationPalette, 'tile'>;

const LINE = { fill: 'none', strokeLinecap: 'round', strokeWidth: 1.8 } as const;
const GLOSS = { ...LINE, stroke: '#FFFFFF', strokeOpacity: 0.65 } as const;
const DIAGONAL = 'rotate(-45 24 24)';

const SHAPES: Record<IconShape, (colors: ShapeColors) => ReactElement> = {
  roundTablet: ({ base, shade }) => (
    <>
      <Circle cx={24} cy={25} r={13.5} fill={shade} />
      <Circle cx={24} cy={23.2} r={13.5} fill={base} />
      <Path d="M17.5 29.7l13-13" {...LINE} stroke={shade} />
      <Path d="M14 21.5a10.2 10.2 0 0 1 8.3-8.3" {...GLOSS} />
    </>
  ),
  ovalTablet: ({ base, shade }) => (
    <G transform="rotate(-35 24 24)">
      <Ellipse cx={23.4} cy={24.9} rx={16.5} ry={10} fill={shade} />
      <Ellipse cx={24.4} cy={23.4} rx={16.5} ry={10} fill={base} />
      <Path d="M24.4 17v12.8" {...LINE} stroke={shade} />
      <Path d="M12 21.5q2.5-3.5 8-4.7" {...GLOSS} />
    </G>
  ),
  capsule: ({ base, shade, light }) => (
    <G transform={DIAGONAL}>
      <RoundedRect x={6} y={17.4} width={35} height={15} rx={7.5} fill={shade} />
      <RoundedRect x={7} y={16} width={35} height={15} rx={7.5} fill={light} />
      <Path d="M25 16H14.5a7.5 7.5 0 0 0 0 15H25z" fill={base} />
      <Path d="M14.5 19.8h7" {...GLOSS} />
    </G>
  ),
  liquid: ({ base, shade, light }) => (
    <>
      <Path
        d="M20 12h8v3.5c4 .8 6.5 3 6.5 6.5v14a4 4 0 0 1-4 4h-13a4 4 0 0 1-4-4V22c0-3.5 2.5-5.7 6.5-6.5z"
        fill={base}
      />
      <RoundedRect x={17.5} y={7.5} width={13} height={6} rx={2} fill={shade} />
      <RoundedRect x={17} y={22.5} width={14} height={12} rx={2} fill={light} />
      <Path d="M20.5 26.5h7M20.5 30.5h4" {...LINE} stroke={shade} />
    </>
  ),
  injection: ({ base, shade, light }) => (
    <G transform={DIAGONAL}>
      <Path d="M3.5 24h9" {...LINE} strokeWidth={1.4} stroke={shade} />
      <RoundedRect x={14} y={18.5} width={20} height={11} rx={2.5} fill={light} />
      <Path d="M27 18.5H16.5A2.5 2.5 0 0 0 14 21v6a2.5 2.5 0 0 0 2.5 2.5H27z" fill={base} />
      <Path d="M12 24h1M34 16.5v15M34 24h7M41 19.5v9" {...LINE} strokeWidth={2.8} stroke={shade} />
      <Path d="M19 19.3v3.2M23 19.3v3.2M27 19.3v3.2" {...LINE} strokeWidth={1.4} stroke={shade} />
    </G>
  ),
  topical: ({ base, shade, light }) => (
    <G transform="rotate(35 24 24)">
      <Path d="M14.5 10h19l-3.7 22.5a2.5 2.5 0 0 1-2.5 2h-6.6a2.5 2.5 0 0 1-2.5-2z" fill={base} />
      <Path d="M15.7 17.5h16.6l-1.5 9H17.2z" fill={light} />
      <Path d="M15.2 9.5h17.6M21 22h6" {...LINE} strokeWidth={2.4} stroke={shade} />
      <RoundedRect x={19} y={34} width={10} height={7} rx={2} fill={shade} />
    </G>
  ),
  inhaler: ({ base, shade, light }) => (
    <G transform="rotate(8 24 24)">
      <RoundedRect x={22.5} y={7.5} width={10} height={12} rx={2.5} fill={light} stroke={shade} strokeWidth={1.2} />
      <Path
        d="M22 15h11a1.5 1.5 0 0 1 1.5 1.5V33a6 6 0 0 1-6 6H16V28h2.5a2 2 0 0 0 2-2v-9.5A1.5 1.5 0 0 1 22 15z"
        fill={base}
      />
      <RoundedRect x={11} y={27.2} width={7} height={12.6} rx={2.5} fill={shade} />
      <Path d="M30.5 19.5v10" {...GLOSS} />
    </G>
  ),
  drops: ({ base, shade }) => (
    <>
      <Path d="M24 10c5 6 11 12.5 11 19a11 11 0 0 1-22 0c0-6.5 6-13 11-19z" fill={shade} />
      <Path d="M24 8c5 6 11 12.7 11 19.2a11 11 0 0 1-22 0C13 20.7 19 14 24 8z" fill={base} />
      <Path d="M17.2 27.5a6.8 6.8 0 0 0 5 6.3" {...GLOSS} strokeWidth={2.2} />
    </>
  ),
  patch: ({ base, shade, light }) => (
    <G transform="rotate(-10 24 24)">
      <Path
        d="M17 10.5h14a6.5 6.5 0 0 1 6.5 6.5v12L29 37.5H17a6.5 6.5 0 0 1-6.5-6.5V17a6.5 6.5 0 0 1 6.5-6.5z"
        fill={base}
      />
      <RoundedRect x={16.5} y={16.5} width={15} height={15} rx={3.5} fill={light} />
      <Path d="M21.5 21.5h.1M26.5 21.5h.1M21.5 26.5h.1M26.5 26.5h.1" {...LINE} strokeWidth={2.2} stroke={shade} />
      <Path d="M37.5 29L29 37.5V33a4 4 0 0 1 4-4z" fill={shade} />
    </G>
  ),
  other: ({ base, shade, light }) => (
    <>
      <Path d="M14 15h20v20.5a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4z" fill={base} />
      <RoundedRect x={12} y={9} width={24} height={7.5} rx={2.5} fill={shade} />
      <RoundedRect x={17.5} y={21} width={13} height={13} rx={3} fill={light} />
      <Path d="M24 24.3v6.4M20.8 27.5h6.4" {...LINE} strokeWidth={2.2} stroke={shade} />
    </>
  ),
};

/** Draws `shape` in a 48 by 48 coordinate space, inside an `Svg`. */
export function MedicationShape({ shape, colors }: { shape: IconShape; colors: ShapeColors }): ReactElement {
  return SHAPES[shape](colors);
}
