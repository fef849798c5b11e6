import { useTranslation } from 'react-i18next';

import { PdfExportView } from './PdfExportView';
import { PdfPartsView } from './PdfPartsView';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { usePdfPlan } from '@/hooks/pdf/usePdfPlan';
import type { ScreenProps } from '@/navigation/routes';

export function StayPdfScreen({ navigation, route }: ScreenProps<'StayPdf'>) {
  const { t } = useTranslation();
  const query = usePdfPlan(route.params.stayId);
  const header = <ScreenHeader title={t('pdf.title')} />;
  const handleClose = () => navigation.goBack();

  return (
    <QueryContent query={query} fallbackHeader={header}>
      {(plan) => {
        if (plan.parts.length > 1) return <PdfPartsView plan={plan} />;
        if (plan.parts.length === 1)
          return <PdfExportView plan={plan} partIndex={0} onClose={handleClose} />;
        return (
          <Screen header={header}>
            <EmptyState
              illustration="noVisits"
              title={t('pdf.empty.title')}
              message={t('pdf.empty.message')}
              action={{ label: t('common.notFound.action'), onPress: handleClose }}
            />
          </Screen>
        );
      }}
    </QueryContent>
  );
}
