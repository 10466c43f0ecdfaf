import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { Reveal } from '../../components/Reveal';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

export function DayCompleteCard(): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Reveal>
      <Card style={[styles.card, !isLargeText && styles.row]}>
        <Illustration name="allDone" height={72} />
        <View style={styles.texts}>
          <Text variant="section">All done for today</Text>
          <Text variant="secondary">Every dose is logged.</Text>
        </View>
      </Card>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
});
