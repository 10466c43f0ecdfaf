import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import type { TaperTimelineStep } from '../../domain/overview/taperTimeline';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { TYPE_SCALE } from '../../theme/typography';

export function TaperTimeline({ steps }: { steps: readonly TaperTimelineStep[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.timeline}>
      {steps.map(({ title, dates, phase }, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={styles.rail}>
            <View style={[styles.dot, styles[phase]]} />
            {index < steps.length - 1 && <View style={[styles.line, phase === 'finished' && styles.finished]} />}
          </View>
          <View style={styles.body}>
            <View style={styles.texts}>
              <Text
                weight={phase === 'current' ? 'bold' : 'regular'}
                color={phase === 'finished' ? 'textSecondary' : 'text'}
              >
                {title}
              </Text>
              {dates !== null && <Text variant="secondary">{dates}</Text>}
            </View>
            {phase === 'current' && <Badge label="Now" tone="primary" />}
          </View>
        </View>
      ))}
    </View>
  );
}

const DOT_SIZE = 14;

const useStyles = createStyles(({ colors, fontScale, isLargeText }) => {
  const dotOffset = (TYPE_SCALE.body.lineHeight * fontScale - DOT_SIZE) / 2;
  return {
    timeline: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
    step: { flexDirection: 'row', gap: SPACING.md },
    rail: { alignItems: 'center', paddingTop: dotOffset },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2.5, borderRadius: RADIUS.round },
    finished: { borderColor: colors.borderStrong, backgroundColor: colors.borderStrong },
    current: { borderColor: colors.primary, backgroundColor: colors.primary },
    upcoming: { borderColor: colors.borderStrong },
    line: { flex: 1, width: 2, marginBottom: -dotOffset, backgroundColor: colors.border },
    body: {
      flex: 1,
      flexDirection: isLargeText ? 'column' : 'row',
      alignItems: 'flex-start',
      justifyContent: 'space-between',
      gap: SPACING.xs,
      paddingBottom: SPACING.md,
    },
    texts: { flexShrink: 1, maxWidth: '100%' },
  };
});
