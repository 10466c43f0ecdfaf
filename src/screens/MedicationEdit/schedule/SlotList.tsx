import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { useDateFormatter } from '../../../components/useDateFormatter';
import type { SlotValues } from '../../../domain/editor/editorValues';
import { addSlot, getOtherDaysSlot, removeSlot } from '../../../domain/editor/slotChanges';
import { MAX_SLOT_COUNT } from '../../../domain/schedule/scheduleSchema';
import { SPACING } from '../../../theme/layout';
import { useEditorSession } from '../editorSession';
import type { ScheduleProps } from './scheduleProps';
import { SlotCard } from './SlotCard';

const LINK = { variant: 'quiet', size: 'compact' } as const;

export function SlotList(props: ScheduleProps): ReactElement {
  const { schedule, onChange } = props;
  const { slots } = schedule;
  const { slotDefaults } = useEditorSession();
  const dialog = useDialog();
  const { formatTime } = useDateFormatter();
  const canAdd = slots.length < MAX_SLOT_COUNT;
  const otherDaysSlot = getOtherDaysSlot(schedule);

  function addOtherDays(slot: SlotValues): void {
    onChange({ ...schedule, slots: [...slots, { ...slot, id: slotDefaults.createId() }], hourly: null });
  }

  async function chooseSlotToRemove(): Promise<void> {
    const options = slots.map(({ id, time }, index) => {
      const isTimeShared = slots.some((slot) => slot.id !== id && slot.time === time);
      return { value: id, label: isTimeShared ? `${formatTime(time)} (row ${index + 1})` : formatTime(time) };
    });
    const slotId = await dialog.choose({ title: 'Remove which time?', options });
    if (slotId !== null) onChange(removeSlot(schedule, slotId));
  }

  return (
    <>
      {slots.map((slot, index) => (
        <SlotCard key={slot.id} {...props} slot={slot} index={index} />
      ))}
      <View style={styles.links}>
        {canAdd && (
          <Button {...LINK} label="Add a time" icon={Plus} onPress={() => onChange(addSlot(schedule, slotDefaults))} />
        )}
        {canAdd && otherDaysSlot && (
          <Button {...LINK} label="Add the other days" icon={Plus} onPress={() => addOtherDays(otherDaysSlot)} />
        )}
        {slots.length > 1 && (
          <Button {...LINK} label="Remove a time" icon={Minus} onPress={() => void chooseSlotToRemove()} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginVertical: -SPACING.sm },
});
