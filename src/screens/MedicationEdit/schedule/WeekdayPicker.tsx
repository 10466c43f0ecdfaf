import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  createWeekdayMask,
  EVERY_DAY,
  getShortWeekdayName,
  getWeekdayName,
  hasWeekday,
  listWeekdays,
  type WeekdayMask,
} from '../../../domain/time/weekdays';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS } from '../../../theme/layout';

interface WeekdayPickerProps {
  /** Completes each day's accessible name, such as "time 2". */
  slotName: string;
  value: WeekdayMask;
  onChange: (mask: WeekdayMask) => void;
}

export function WeekdayPicker({ slotName, value, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { firstWeekday } = useServices().device.getLocale();
  return (
    <View style={styles.row}>
      {listWeekdays(EVERY_DAY, firstWeekday).map((weekday) => {
        const isSelected = hasWeekday(value, weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={`${getWeekdayName(weekday)}, ${slotName}`}
            aria-checked={isSelected}
            onPress={() => onChange(value ^ createWeekdayMask([weekday]))}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text variant="secondary" weight="bold" color={isSelected ? 'onPrimary' : 'textSecondary'} maxScale={1.2}>
                {getShortWeekdayName(weekday).slice(0, 2)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, minWidth: 0, alignItems: 'center', paddingHorizontal: 2 },
  day: {
    width: '100%',
    maxWidth: 44,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceMuted,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
