// Who has filed one month's PCT report: `route.params.month`, or else the previous month.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthStart, getPreviousMonth } from '../../../server/contract/dates';
import { getDueDate } from '../../../server/contract/filing';
import { AffiliateDetail } from '../../components/directory/AffiliateDetail';
import { ExportCsvButton } from '../../components/filing/ExportCsvButton';
import { FilingList } from '../../components/filing/FilingList';
import { describeDueDate } from '../../components/filing/filingText';
import { MonthStepper } from '../../components/filing/MonthStepper';
import { SubmissionDetail } from '../../components/submissions/SubmissionDetail';
import { ListDetailLayout } from '../../components/ui';
import { useFilingSelection } from '../../hooks/useFilingSelection';
import { useFilingStatus } from '../../hooks/useFilingStatus';
import { useRateSchedule } from '../../hooks/useRateSchedule';
import { getCurrentDate } from '../../utils/calendarDate';

export const FilingStatusScreen = ({ route }) => {
  const { t, i18n } = useTranslation('filing');
  const [month, setMonth] = useState(route.params?.month ?? getPreviousMonth(getCurrentDate()));
  const query = useFilingStatus(month);
  // The cached schedule gives the due date at once, so the header keeps its height during a load.
  const dueDay = useRateSchedule().data?.dueDay;
  const selection = useFilingSelection();
  const { reportId, affiliateId, clearSelection } = selection;

  const changeMonth = newMonth => {
    clearSelection();
    setMonth(newMonth);
  };

  const renderDetail = () =>
    reportId ? (
      <SubmissionDetail key={reportId} kind="pct_report" id={reportId} onClose={clearSelection} />
    ) : (
      affiliateId && <AffiliateDetail affiliateId={affiliateId} />
    );

  return (
    <ListDetailLayout
      title={t('common:features.filingStatus')}
      headerRight={query.data?.items.length > 0 && <ExportCsvButton key={month} month={month} />}
      controls={
        <MonthStepper
          month={month}
          maximumMonth={getMonthStart(getCurrentDate())}
          subtitle={dueDay && describeDueDate(i18n, getDueDate(month, dueDay))}
          onChange={changeMonth}
        />
      }
      detail={renderDetail()}
      placeholder={{
        icon: 'bar-chart-2',
        title: t('noSelection.title'),
        message: t('noSelection.message'),
      }}
      onCloseDetail={clearSelection}
    >
      <FilingList query={query} selection={selection} />
    </ListDetailLayout>
  );
};
