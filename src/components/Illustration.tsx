import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { SCENES } from './illustrations/scenes';

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  height?: number;
}

export const Illustration = memo(function Illustration({ name, height = 200 }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const Scene = SCENES[name];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={(height * 240) / 200} height={height} viewBox="0 0 240 200">
        <Circle cx={120} cy={100} r={94} fill={colors.primarySoft} />
        <Scene />
      </Svg>
    </View>
  );
});
