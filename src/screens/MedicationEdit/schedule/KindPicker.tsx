import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import type { Pattern } from '../../../domain/schedule/schedule';

type Kind = Pattern['kind'];

const SEGMENTS: { value: Kind | 'other'; label: string }[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Some days' },
  { value: 'asNeeded', label: 'As needed' },
  { value: 'other', label: 'Other' },
];

const OTHER_KINDS: { kind: Kind; label: string; description: string }[] = [
  { kind: 'interval', label: 'Interval', description: 'Every other day, or every few days or weeks' },
  { kind: 'alternating', label: 'Alternating', description: 'One quantity one day, another the next' },
  { kind: 'cycle', label: 'Cycle', description: 'Days on, then days off' },
  { kind: 'monthly', label: 'Monthly', description: 'On one date each month' },
  { kind: 'taper', label: 'Taper', description: 'The quantity steps down or up' },
];

interface KindPickerProps {
  value: Kind | null;
  onChange: (kind: Kind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherKind = OTHER_KINDS.find(({ kind }) => kind === value);
  return (
    <>
      <SegmentedControl<Kind | 'other'>
        label="Kind of schedule"
        options={SEGMENTS}
        value={otherKind ? 'other' : value}
        onChange={(segment) => (segment === 'other' ? setIsSheetOpen(true) : onChange(segment))}
      />
      {otherKind && (
        <ListGroup>
          <ListRow
            title={otherKind.label}
            titleWeight="bold"
            subtitle={otherKind.description}
            accessibilityLabel={`Kind of schedule, ${otherKind.label}, ${otherKind.description}`}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListGroup>
      )}
      <Sheet title="Other schedules" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {OTHER_KINDS.map(({ kind, label, description }) => (
            <ListRow
              key={kind}
              title={label}
              titleWeight="bold"
              subtitle={description}
              accessibilityLabel={`${label}, ${description}`}
              onPress={() => {
                setIsSheetOpen(false);
                onChange(kind);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
