// Loads the rates and the draft for the PCT form. Besides the params of useInitialDraft, the route
// can give a new report's `month` and `affiliateId`.
import { useTranslation } from 'react-i18next';
import { getPreviousMonth } from '../../../server/contract/dates';
import { PctReportForm } from '../../components/pct/PctReportForm';
import { QueryView } from '../../components/query/QueryView';
import { ScreenContainer, SkeletonForm } from '../../components/ui';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useInitialDraft } from '../../hooks/useInitialDraft';
import { useRateSchedule } from '../../hooks/useRateSchedule';
import { convertReportToValues, createPctValues } from '../../services/pctReportForm';
import { getCurrentDate } from '../../utils/calendarDate';

export const PctReportFormScreen = ({ route }) => {
  const { t } = useTranslation('submissions');
  const profile = useProfile();
  const formatters = useFormatters();
  const ratesQuery = useRateSchedule();
  const draft = useInitialDraft({
    kind: 'pct_report',
    createEmptyValues: () =>
      createPctValues({
        affiliateId: route.params?.affiliateId ?? profile.affiliateId,
        month: route.params?.month ?? getPreviousMonth(getCurrentDate()),
      }),
    convertToValues: report => convertReportToValues(report, formatters),
  });

  if (!ratesQuery.data) {
    return (
      <ScreenContainer title={t('kind.pct_report')}>
        <QueryView query={ratesQuery} skeleton={<SkeletonForm />} />
      </ScreenContainer>
    );
  }
  return <PctReportForm draft={draft} rates={ratesQuery.data.items} />;
};
