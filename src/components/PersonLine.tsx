import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Person } from '../domain/person/person';
import { NO_BREAK_SPACE } from '../domain/text/phrases';
import { createStyles } from '../theme/createStyles';
import { RADIUS } from '../theme/layout';
import { TYPE_SCALE } from '../theme/typography';
import { Span, Text } from './Text';

interface PersonLineProps {
  person: Pick<Person, 'name' | 'color'>;
  details?: readonly string[];
}

/** Renders "● Mom · 1 tablet · 8:00 AM". */
export function PersonLine({ person, details = [] }: PersonLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: person.color }]} />
      <Text variant="secondary" style={styles.text}>
        <Span color="text" weight="semibold">
          {person.name}
        </Span>
        {details.map((detail) => `${NO_BREAK_SPACE}· ${detail}`).join('')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ fontScale, isLargeText }) => {
  const dotSize = isLargeText ? 13 : 9;
  const firstLineOffset = (TYPE_SCALE.secondary.lineHeight * fontScale - dotSize) / 2;
  return {
    row: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
    dot: { width: dotSize, height: dotSize, marginTop: firstLineOffset, borderRadius: RADIUS.round },
    text: { flexShrink: 1, minWidth: 0 },
  };
});
