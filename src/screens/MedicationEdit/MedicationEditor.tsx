import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { FormScreen } from '../../components/FormScreen';
import { PersonLine } from '../../components/PersonLine';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { EditorValues } from '../../domain/editor/editorValues';
import { summarizeSchedule } from '../../domain/editor/summarizeSchedule';
import type { Submission } from '../../domain/editor/validateValues';
import { getMedicationStatus } from '../../domain/medication/medication';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { DetailsSection } from './DetailsSection';
import { useEditorSession } from './editorSession';
import { EssentialsSection } from './EssentialsSection';
import { DuplicateWarning } from './fields/DuplicateWarning';
import { PhotosSection } from './PhotosSection';
import { resolveValues } from './resolveValues';
import { ScheduleSection } from './schedule/ScheduleSection';
import { ScheduleSummary } from './ScheduleSummary';
import { SupplySection } from './SupplySection';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraftAutosave } from './useDraftAutosave';
import { useSaveMedication } from './useSaveMedication';
import { VerificationSection } from './VerificationSection';

interface MedicationEditorProps {
  title: string;
  initialValues: EditorValues;
  isRestored: boolean;
}

/** In points at the default text size. Below it the summary would crowd out the form, so Save shows it in a dialog. */
const MIN_PINNED_SUMMARY_SCREEN_HEIGHT = 480;

const RESTORE_NOTICE = { text: 'Your unsaved changes were kept.' };
const EARLIER_START_NOTICE = {
  kind: 'warning',
  text: `${RESTORE_NOTICE.text} The start date is before today, so check it.`,
} as const;

export function MedicationEditor({ title, initialValues, isRestored }: MedicationEditorProps): ReactElement {
  const navigation = useNavigation();
  const dialog = useDialog();
  const formatter = useDateFormatter();
  const { clock } = useServices();
  const isSummaryPinned = useSafeAreaFrame().height / useTheme().fontScale >= MIN_PINNED_SUMMARY_SCREEN_HEIGHT;
  const { context, data } = useEditorSession();
  const { stored, today } = context;
  const form = useForm<EditorValues, unknown, Submission>({
    defaultValues: initialValues,
    resolver: (values) => resolveValues(values, context),
    shouldFocusError: false,
  });
  const { isDirty, submitCount } = form.formState;
  const [isRestoreNoticeVisible, setIsRestoreNoticeVisible] = useState(isRestored);
  // A draft from an earlier day counts its course from that day, which only the user can confirm.
  const restoreNotice = stored === null && initialValues.startDate < today ? EARLIER_START_NOTICE : RESTORE_NOTICE;

  const startsUnsaved = isRestored || (stored === null && initialValues.isFromScan);
  const draft = useDraftAutosave({
    form,
    context,
    hasUnsavedChanges: (values) => startsUnsaved || JSON.stringify(values) !== JSON.stringify(initialValues),
  });
  const allowLeaving = useDiscardGuard(startsUnsaved || isDirty, draft);
  const { mutate: save, isPending } = useSaveMedication(stored === null, draft, allowLeaving);

  async function confirmSchedule(submission: Submission): Promise<void> {
    const { sentence, lines } = summarizeSchedule(submission.input, data.state, clock.getNow(), formatter);
    const isConfirmed = await dialog.confirm({
      title: 'Check the schedule',
      message: [sentence, ...lines].join('\n\n'),
      confirmLabel: 'Save',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) save(submission);
  }

  async function confirmMarkPast(submission: Submission): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Mark ${submission.input.details.name} as past?`,
      message: `Its reminders stop, and its unlogged doses are removed from today on. Its history is kept${isDirty ? ', and so are your changes' : ''}.`,
      confirmLabel: 'Move to Past',
    });
    if (isConfirmed) save({ ...submission, shouldMarkPast: true });
  }

  function submit(onValid: (submission: Submission) => unknown): void {
    Keyboard.dismiss();
    void form.handleSubmit((submission) => onValid(submission))();
  }

  const footer = (
    <>
      {isSummaryPinned && <ScheduleSummary />}
      <Button label="Save" isBusy={isPending} onPress={() => submit(isSummaryPinned ? save : confirmSchedule)} />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen title={title} onCancel={() => navigation.goBack()} submitCount={submitCount} footer={footer}>
        <View style={styles.person}>
          <PersonLine person={data.person} />
        </View>
        {isRestoreNoticeVisible && <Banner {...restoreNotice} onDismiss={() => setIsRestoreNoticeVisible(false)} />}
        {initialValues.scannedFields.length > 0 && <VerificationSection />}
        <EssentialsSection />
        <DuplicateWarning />
        <ScheduleSection />
        <DetailsSection />
        <SupplySection />
        <PhotosSection draft={draft} />
        {stored !== null && getMedicationStatus(stored, today) !== 'past' && (
          <Button
            label="Mark as past"
            icon={Archive}
            variant="secondary"
            onPress={() => submit(confirmMarkPast)}
            style={styles.markPast}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: 'center', marginTop: -SPACING.xs },
  markPast: { marginTop: SPACING.md },
});
