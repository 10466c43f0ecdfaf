import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { Person } from '../domain/person/person';
import { createStyles } from '../theme/createStyles';
import { RADIUS } from '../theme/layout';
import { FONT_FAMILIES } from '../theme/typography';
import { getInitial } from './getInitial';

interface PersonAvatarProps {
  person: Pick<Person, 'name' | 'color'>;
  size?: number;
}

/** Decorative: the person's name is always written beside it. */
export const PersonAvatar = memo(function PersonAvatar({ person, size = 52 }: PersonAvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: person.color }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: Math.max(12, Math.round(size * 0.44)) }]}>
        {getInitial(person.name)}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  initial: { color: colors.onPersonColor, fontFamily: FONT_FAMILIES.bold },
}));
