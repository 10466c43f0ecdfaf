import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/layout';
import { Card } from './Card';

interface LoadingStateProps {
  label?: string;
  rowCount?: number;
}

export function LoadingState({ label = 'Loading', rowCount = 3 }: LoadingStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 48, height: 48, borderRadius: RADIUS.button, backgroundColor: colors.surfaceMuted },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '45%', height: 12, borderRadius: RADIUS.round, backgroundColor: colors.surfaceMuted },
  titleLine: { width: '70%', height: 16 },
}));
