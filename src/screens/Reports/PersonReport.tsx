import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { TabScreen } from '../../components/Screen';
import { createReport, hasContent } from '../../domain/report/report';
import { getRangeError, type ReportSections } from '../../domain/report/reportRequest';
import { useCalendarToday, useNow } from '../../queries/useNow';
import { useReportSource } from '../../queries/useReportSource';
import { CsvExport } from './CsvExport';
import { RangePicker, resolveRange, type RangeChoice } from './RangePicker';
import { SectionSwitches } from './SectionSwitches';
import { SummaryCard } from './SummaryCard';

const DEFAULT_DAY_COUNT = 30;
const ALL_SECTIONS: ReportSections = {
  includesCurrentMedications: true,
  includesPastMedications: true,
  includesDoseHistory: true,
};

interface PersonReportProps {
  personId: string;
  personFilter: ReactElement;
}

export function PersonReport({ personId, personFilter }: PersonReportProps): ReactElement {
  const navigation = useNavigation();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(DEFAULT_DAY_COUNT);
  const [sections, setSections] = useState(ALL_SECTIONS);
  const today = useCalendarToday();
  const now = useNow();
  const range = resolveRange(rangeChoice, today);
  const request = { personId, range, ...sections };
  const isRangeValid = getRangeError(range) === null;
  const { data: source, error, isError, isPlaceholderData, refetch } = useReportSource(personId, range);
  const report = useMemo(() => source && createReport(source, now), [source, now]);
  const canGenerate = isRangeValid && report !== undefined && hasContent(report, request);

  if (report?.medications.length === 0) {
    return (
      <TabScreen title="Reports">
        {personFilter}
        <EmptyState
          illustration="reports"
          title="Nothing to report"
          text={`Add a medication for ${report.person.name} to make a report for a doctor or pharmacist.`}
          action={{
            label: 'Add medication',
            icon: Plus,
            onPress: () => navigation.navigate('AddMedication', { personId }),
          }}
        />
      </TabScreen>
    );
  }

  function renderResult(): ReactElement {
    if (isError) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (report === undefined) return <LoadingState label="Loading the summary" />;
    return (
      <>
        <View
          aria-busy={isPlaceholderData}
          aria-disabled={isPlaceholderData}
          style={isPlaceholderData && styles.outdated}
        >
          <SummaryCard report={report} />
        </View>
        <SectionSwitches value={sections} onChange={setSections} />
        {!canGenerate && <Banner title="Nothing to report" text="Include more, or choose other days." />}
        {report.doses.length > 0 && <CsvExport personId={personId} range={range} />}
      </>
    );
  }

  const footer = (
    <Button
      label="Generate PDF"
      icon={FileText}
      isDisabled={!canGenerate}
      onPress={() => navigation.navigate('ReportPreview', { request })}
    />
  );
  return (
    <TabScreen title="Reports" footer={footer}>
      {personFilter}
      <RangePicker value={rangeChoice} today={today} onChange={setRangeChoice} />
      {isRangeValid && renderResult()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.4 } });
