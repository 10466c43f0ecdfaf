import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { IconColor, IconShape } from '../../domain/medication/forms';
import { PERSON_COLORS } from '../../domain/person/person';
import { MEDICATION_PALETTES } from '../../theme/medicationColors';
import { MedicationShape } from './MedicationShape';
import { RoundedRect } from './RoundedRect';

const TEAL = { base: '#12897E', shade: '#0A5A53', light: '#FFFFFF' };
const PAPER_EDGE = '#B9D3CE';
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const { yellow, orange, coral, blue } = MEDICATION_PALETTES;

interface Placement {
  x: number;
  y: number;
  scale: number;
}

function PlacedShape({ shape, color, x, y, scale }: Placement & { shape: IconShape; color?: IconColor }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) translate(-24 -24)`}>
      <MedicationShape shape={shape} colors={color ? MEDICATION_PALETTES[color] : TEAL} />
    </G>
  );
}

function Figure({ color, x, y, scale }: Placement & { color: string }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
      <Circle cy={-62} r={17} />
      <Path d="M-30-12a30 28 0 0 1 60 0v4a8 8 0 0 1-8 8h-44a8 8 0 0 1-8-8z" />
    </G>
  );
}

function Sparkle({ color, x, y, scale }: Placement & { color: string }): ReactElement {
  const transform = `translate(${x} ${y}) scale(${scale})`;
  return <Path d="M0-10Q2-2 10 0 2 2 0 10-2 2-10 0-2-2 0-10z" fill={color} transform={transform} />;
}

/** Each scene draws in a 240 by 200 coordinate space, over a disc centered at (120, 100). */
export const SCENES = {
  medications: () => (
    <>
      <PlacedShape shape="capsule" x={126} y={100} scale={3.1} />
      <PlacedShape shape="roundTablet" color="coral" x={48} y={140} scale={1.8} />
      <PlacedShape shape="ovalTablet" color="yellow" x={198} y={154} scale={1.7} />
      <PlacedShape shape="drops" color="blue" x={56} y={40} scale={1.25} />
    </>
  ),
  people: () => (
    <>
      <Figure color={MEDICATION_PALETTES.purple.base} x={76} y={142} scale={0.95} />
      <Figure color={blue.base} x={166} y={142} scale={0.95} />
      <Figure color={TEAL.base} x={120} y={152} scale={1.25} />
      <Path d="M120 140c-16-10-13-22-6-22 3 0 5 2 6 4 1-2 3-4 6-4 7 0 10 12-6 22z" fill={TEAL.light} />
      <Sparkle color={yellow.base} x={196} y={40} scale={1.2} />
      <PlacedShape shape="roundTablet" color="coral" x={44} y={46} scale={1} />
    </>
  ),
  reports: () => (
    <>
      <RoundedRect x={74} y={39} width={92} height={126} rx={14} fill={PAPER_EDGE} />
      <RoundedRect x={74} y={35} width={92} height={126} rx={14} fill={TEAL.light} />
      <Circle cx={97} cy={60} r={9} fill={PERSON_COLORS[0].value} />
      <Path d="M115 55h34M115 66h20" {...LINE} stroke={PAPER_EDGE} strokeWidth={5} />
      <Path d="M94 140v-22M111 140v-36M146 140V92" {...LINE} stroke={TEAL.base} strokeWidth={11} />
      <Path d="M128.5 140v-26" {...LINE} stroke={yellow.base} strokeWidth={11} />
      <PlacedShape shape="capsule" color="coral" x={194} y={150} scale={1.5} />
      <Sparkle color={yellow.base} x={46} y={50} scale={1.2} />
    </>
  ),
  search: () => (
    <>
      <Path d="M143 123l29 29" {...LINE} stroke={TEAL.base} strokeWidth={16} />
      <Circle cx={110} cy={90} r={43} fill={TEAL.light} stroke={TEAL.base} strokeWidth={10} />
      <PlacedShape shape="ovalTablet" color="yellow" x={110} y={90} scale={1.6} />
      <PlacedShape shape="roundTablet" color="coral" x={48} y={150} scale={1.3} />
      <Sparkle color={blue.base} x={194} y={44} scale={1.2} />
    </>
  ),
  scan: () => (
    <>
      <Path d="M92 66h56v74a10 10 0 0 1-10 10h-36a10 10 0 0 1-10-10z" fill={orange.base} />
      <RoundedRect x={86} y={50} width={68} height={20} rx={6} fill={TEAL.light} />
      <RoundedRect x={92} y={70} width={56} height={4} fill={orange.shade} />
      <RoundedRect x={92} y={86} width={56} height={46} fill={TEAL.light} />
      <Path d="M102 97h36M102 121h22" {...LINE} stroke={PAPER_EDGE} strokeWidth={5} />
      <Path
        d="M62 62V50a12 12 0 0 1 12-12h4M178 62V50a12 12 0 0 0-12-12h-4M62 138v12a12 12 0 0 0 12 12h4M178 138v12a12 12 0 0 1-12 12h-4M72 109h96"
        {...LINE}
        stroke={TEAL.base}
        strokeWidth={5}
      />
    </>
  ),
  allDone: () => (
    <>
      <Circle cx={120} cy={103} r={50} fill={TEAL.shade} />
      <Circle cx={120} cy={98} r={50} fill={TEAL.base} />
      <Path d="M98 99l15 15 29-31" {...LINE} stroke={TEAL.light} strokeWidth={10} />
      <Sparkle color={yellow.base} x={190} y={42} scale={1.7} />
      <Sparkle color={coral.base} x={44} y={140} scale={1.3} />
      <Sparkle color={blue.base} x={54} y={44} scale={0.9} />
      <Circle cx={196} cy={150} r={6} fill={MEDICATION_PALETTES.purple.base} />
    </>
  ),
  error: () => (
    <>
      <PlacedShape shape="other" color="orange" x={112} y={98} scale={3.6} />
      <Circle cx={160} cy={136} r={25} fill={MEDICATION_PALETTES.red.base} stroke={TEAL.light} strokeWidth={4} />
      <Path d="M160 124v13M160 148v.1" {...LINE} stroke={TEAL.light} strokeWidth={6} />
      <PlacedShape shape="roundTablet" color="coral" x={46} y={150} scale={1.1} />
    </>
  ),
  lock: () => (
    <>
      <Path d="M96 92V72a24 24 0 0 1 48 0v20" {...LINE} stroke={yellow.base} strokeWidth={12} />
      <RoundedRect x={76} y={89} width={88} height={66} rx={18} fill={TEAL.shade} />
      <RoundedRect x={76} y={84} width={88} height={66} rx={18} fill={TEAL.base} />
      <Circle cx={120} cy={111} r={9} fill={TEAL.light} />
      <Path d="M120 114v15" {...LINE} stroke={TEAL.light} strokeWidth={8} />
      <Sparkle color={blue.base} x={192} y={46} scale={1.2} />
      <PlacedShape shape="roundTablet" color="coral" x={46} y={148} scale={1.2} />
    </>
  ),
} satisfies Record<string, () => ReactElement>;
