import { useMutation } from '@tanstack/react-query';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { shareDoseCsv, type ReportSubject } from '../../actions/reports/reportActions';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { getUserMessage } from '../../domain/errors';
import { useServices } from '../../services/ServicesContext';

export function CsvExport(subject: ReportSubject): ReactElement {
  const services = useServices();
  const { error, isError, isPending, mutate } = useMutation({ mutationFn: () => shareDoseCsv(services, subject) });
  return (
    <>
      {isError && (
        <Banner
          kind="error"
          title="The CSV file couldn’t be shared"
          text={getUserMessage(error, 'Check that your phone has free space, then try again.')}
        />
      )}
      <Button label="Export CSV" icon={Table} variant="tinted" isBusy={isPending} onPress={() => mutate()} />
      <Text variant="label" weight="regular" align="center">
        A CSV file holds the dose history, for a spreadsheet.
      </Text>
    </>
  );
}
