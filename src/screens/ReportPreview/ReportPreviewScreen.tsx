import { useMutation, useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createReportDocument, shareReportPdf, type ReportDocument } from '../../actions/reports/reportActions';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { NothingToReportError } from '../../domain/report/report';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme/createStyles';

function ShareControls({ document }: { document: ReportDocument }): ReactElement {
  const services = useServices();
  const { isError, isPending, mutate } = useMutation({ mutationFn: () => shareReportPdf(services, document) });
  return (
    <>
      {isError && <Banner kind="error" text="The PDF couldn’t be shared. Try again, or choose fewer days." />}
      <Button label="Share PDF" icon={Share} isBusy={isPending} onPress={() => mutate()} />
    </>
  );
}

export function ReportPreviewScreen({ navigation, route }: RootScreenProps<'ReportPreview'>): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const { HtmlPreview } = services.views;
  // The document is made once per visit, so that the shared file is exactly what the user saw.
  const {
    data: document,
    error,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['reportDocument', route.key, route.params.request],
    queryFn: () => createReportDocument(services, route.params.request),
    gcTime: 0,
  });
  const header = { title: 'Report preview', onBack: () => navigation.goBack() };

  if (document !== undefined) {
    return (
      <StackScreen {...header} isScrollable={false} footer={<ShareControls document={document} />}>
        <View style={styles.paper}>
          <HtmlPreview label="Medication report" html={document.html} />
        </View>
      </StackScreen>
    );
  }
  return (
    <StackScreen {...header}>
      {!isError && <LoadingState label="Preparing the report" />}
      {error instanceof NothingToReportError ? (
        <EmptyState
          illustration="reports"
          title="Nothing to report"
          text="Go back to include more, or choose other days."
        />
      ) : (
        isError && <ErrorState error={error} onRetry={() => void refetch()} />
      )}
    </StackScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  paper: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
}));
