import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { createReport } from '../../domain/report/report';
import { getRangeError, type ReportSections } from '../../domain/report/reportRequest';
import { useCalendarToday, useNow } from '../../queries/useNow';
import { useReportSource } from '../../queries/useReportSource';
import { ExportControls } from './ExportControls';
import { RangePicker, resolveRange, type RangeChoice } from './RangePicker';
import { SummaryCard } from './SummaryCard';

const DEFAULT_DAY_COUNT = 30;
const ALL_SECTIONS: ReportSections = {
  includesCurrentMedications: true,
  includesPastMedications: true,
  includesDoseHistory: true,
};

export function PersonReport({ personId }: { personId: string }): ReactElement {
  const navigation = useNavigation();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(DEFAULT_DAY_COUNT);
  const [sections, setSections] = useState(ALL_SECTIONS);
  const today = useCalendarToday();
  const now = useNow();
  const range = resolveRange(rangeChoice, today);
  const { data: source, error, isError, isPlaceholderData, refetch } = useReportSource(personId, range);
  const report = useMemo(() => source && createReport(source, now), [source, now]);

  if (report?.medications.length === 0) {
    return (
      <EmptyState
        illustration="reports"
        title="Nothing to report"
        text={`Add a medication for ${report.person.name}, and you can share a report with a doctor or pharmacist.`}
        action={{
          label: 'Add medication',
          icon: Plus,
          onPress: () => navigation.navigate('AddMedication', { personId }),
        }}
      />
    );
  }

  function renderResult(): ReactElement | null {
    // RangePicker shows this error beside its fields.
    if (getRangeError(range) !== null) return null;
    if (isError) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (report === undefined) return <LoadingState label="Loading the summary" />;
    return (
      <>
        <View aria-busy={isPlaceholderData} style={isPlaceholderData && styles.outdated}>
          <SummaryCard report={report} />
        </View>
        <ExportControls
          report={report}
          request={{ personId, range, ...sections }}
          onChangeSections={(changes) => setSections({ ...sections, ...changes })}
        />
      </>
    );
  }

  return (
    <>
      <RangePicker value={rangeChoice} today={today} onChange={setRangeChoice} />
      {renderResult()}
    </>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.4 } });
