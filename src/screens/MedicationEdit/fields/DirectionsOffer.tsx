import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useDateFormatter } from '../../../components/useDateFormatter';
import { applyProposal } from '../../../domain/editor/detailChanges';
import type { EditorValues } from '../../../domain/editor/editorValues';
import { createScheduleProposal } from '../../../domain/label/createScheduleProposal';
import { parseDirections } from '../../../domain/label/parseDirections';
import { FORM_DEFAULTS } from '../../../domain/medication/forms';
import { describeSchedule } from '../../../domain/schedule/describeSchedule';
import { useDebouncedValue } from '../../../queries/useDebouncedValue';
import { SPACING } from '../../../theme/layout';
import { useChangeValues, useEditorSession } from '../editorSession';

/** The start of a sentence can be valid directions too, so the offer waits for a pause in typing. */
const OFFER_DELAY_MS = 400;

/** Offers the schedule that typed directions state. */
export function DirectionsOffer(): ReactElement | null {
  const { context, slotDefaults } = useEditorSession();
  const changeValues = useChangeValues();
  const formatter = useDateFormatter();
  const [typedText, initialText, form] = useWatch<EditorValues, ['directions', 'initialDirections', 'form']>({
    name: ['directions', 'initialDirections', 'form'],
  });
  const [appliedText, setAppliedText] = useState<string | null>(null);
  const text = useDebouncedValue(typedText, OFFER_DELAY_MS);
  const proposal = useMemo(() => {
    if (text.trim() === initialText.trim()) return null;
    const options = { ...slotDefaults, today: context.today, fallbackUnit: FORM_DEFAULTS[form].unit };
    return createScheduleProposal(parseDirections(text), options);
  }, [text, initialText, slotDefaults, context.today, form]);
  if (proposal === null || text !== typedText || text === appliedText) return null;

  const applyAction = {
    label: 'Use this schedule',
    onPress() {
      changeValues((values) => applyProposal(values, proposal, context));
      setAppliedText(text);
    },
  };
  return (
    <View style={styles.offer}>
      <Banner
        icon={CalendarCheck}
        title={describeSchedule(proposal, formatter)}
        text={proposal.isDoseStated ? undefined : 'The directions give no amount, so check the quantity.'}
        action={applyAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm } });
