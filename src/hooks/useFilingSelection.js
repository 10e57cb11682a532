import { ROUTES } from '../navigation/routes';
import { useListSelection } from './useListSelection';

/** The selected filing status row: its report, or its affiliate if the report is missing. */
export function useFilingSelection() {
  const reportSelection = useListSelection(ROUTES.submissionDetail);
  const affiliateSelection = useListSelection(ROUTES.affiliateDetail);

  function clearSelection() {
    reportSelection.clearSelection();
    affiliateSelection.clearSelection();
  }

  function selectItem({ reportId, affiliateId }) {
    clearSelection();
    if (reportId) {
      reportSelection.selectItem({ kind: 'pct_report', id: reportId });
    } else {
      affiliateSelection.selectItem({ affiliateId });
    }
  }

  return {
    reportId: reportSelection.selection?.id,
    affiliateId: affiliateSelection.selection?.affiliateId,
    selectItem,
    clearSelection,
  };
}
