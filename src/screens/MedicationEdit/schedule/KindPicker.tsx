import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { Pattern } from '../../../domain/schedule/schedule';

type Kind = Pattern['kind'];

const COMMON_KINDS: { kind: Kind; label: string }[] = [
  { kind: 'daily', label: 'Daily' },
  { kind: 'weekdays', label: 'Some days' },
  { kind: 'asNeeded', label: 'As needed' },
];

const OTHER_KINDS: { kind: Kind; label: string; description: string }[] = [
  { kind: 'interval', label: 'Interval', description: 'Every other day, or every few days or weeks' },
  { kind: 'alternating', label: 'Alternating', description: 'One quantity one day, another the next' },
  { kind: 'cycle', label: 'Cycle', description: 'Days on, then days off' },
  { kind: 'monthly', label: 'Monthly', description: 'On one date each month' },
  { kind: 'taper', label: 'Taper', description: 'The quantity steps down or up over time' },
];

interface KindPickerProps {
  value: Kind | null;
  onChange: (kind: Kind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherKind = OTHER_KINDS.find(({ kind }) => kind === value);
  return (
    <View style={styles.row}>
      {COMMON_KINDS.map(({ kind, label }) => (
        <Chip key={kind} role="radio" label={label} isSelected={kind === value} onPress={() => onChange(kind)} />
      ))}
      <Chip
        label={otherKind?.label ?? 'More'}
        accessibilityLabel={otherKind ? `More schedules, ${otherKind.label} selected` : 'More schedules'}
        isSelected={otherKind !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="More schedules" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {OTHER_KINDS.map(({ kind, label, description }) => (
            <ListRow
              key={kind}
              title={label}
              titleWeight="bold"
              subtitle={description}
              onPress={() => {
                setIsSheetOpen(false);
                onChange(kind);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
