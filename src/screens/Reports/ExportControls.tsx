import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { shareDoseCsv } from '../../actions/reports/reportActions';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { getUserMessage } from '../../domain/errors';
import { hasContent, type Report } from '../../domain/report/report';
import type { ReportRequest, ReportSections } from '../../domain/report/reportRequest';
import { useServices } from '../../services/ServicesContext';

const SECTION_SWITCHES = [
  { key: 'includesCurrentMedications', title: 'Current medications' },
  { key: 'includesPastMedications', title: 'Past medications' },
  { key: 'includesDoseHistory', title: 'Dose history' },
] as const;

interface ExportControlsProps {
  report: Report;
  request: ReportRequest;
  onChangeSections: (changes: Partial<ReportSections>) => void;
}

export function ExportControls({ report, request, onChangeSections }: ExportControlsProps): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const csvExport = useMutation({ mutationFn: () => shareDoseCsv(services, request) });
  const canGenerate = hasContent(report, request);
  return (
    <>
      <SectionHeader title="Include" />
      <ListGroup>
        {SECTION_SWITCHES.map(({ key, title }) => (
          <SwitchRow
            key={key}
            title={title}
            value={request[key]}
            onChange={(isOn) => onChangeSections({ [key]: isOn })}
          />
        ))}
      </ListGroup>
      {!canGenerate && <Banner title="Nothing to report" text="Include more, or choose other days." />}
      <Button
        label="Generate PDF"
        icon={FileText}
        isDisabled={!canGenerate}
        onPress={() => navigation.navigate('ReportPreview', { request })}
      />
      {csvExport.isError && (
        <Banner
          kind="error"
          title="The CSV file couldn’t be shared"
          text={getUserMessage(csvExport.error, 'Check that your phone has free space, then try again.')}
        />
      )}
      <Button
        label="Export CSV"
        icon={Table}
        variant="tinted"
        isBusy={csvExport.isPending}
        isDisabled={report.doses.length === 0}
        onPress={() => csvExport.mutate()}
      />
    </>
  );
}
