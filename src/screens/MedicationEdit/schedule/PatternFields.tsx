import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { PatternValues } from '../../../domain/editor/editorValues';
import { SPACING } from '../../../theme/layout';
import type { ScheduleProps } from './scheduleProps';
import { CountRow } from '../../forms/steppers';

const INTERVAL_UNITS = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
] as const;

type CountField = 'intervalCount' | 'onDayCount' | 'offDayCount' | 'dayOfMonth';

/** The numbers of an interval, a cycle or a monthly schedule. */
export function PatternFields({ schedule, onChange, getError }: ScheduleProps): ReactElement | null {
  const { pattern } = schedule;
  const changePattern = (changes: Partial<PatternValues>): void =>
    onChange({ ...schedule, pattern: { ...pattern, ...changes } });

  function renderCount(field: CountField, label: string): ReactElement {
    return (
      <CountRow
        label={label}
        value={pattern[field]}
        error={getError(`pattern.${field}`)}
        onChange={(text) => changePattern({ [field]: text })}
      />
    );
  }

  switch (pattern.kind) {
    case 'interval':
      return (
        <ListGroup>
          <View style={styles.interval}>
            {renderCount('intervalCount', 'Repeat every')}
            <View style={styles.units}>
              <SegmentedControl
                label="Interval unit"
                options={INTERVAL_UNITS}
                value={pattern.intervalUnit}
                onChange={(intervalUnit) => changePattern({ intervalUnit })}
              />
            </View>
          </View>
        </ListGroup>
      );
    case 'cycle':
      return (
        <ListGroup>
          {renderCount('onDayCount', 'Days on')}
          {renderCount('offDayCount', 'Days off')}
        </ListGroup>
      );
    case 'monthly':
      return <ListGroup>{renderCount('dayOfMonth', 'Day of the month')}</ListGroup>;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  interval: { paddingTop: SPACING.xs },
  units: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
