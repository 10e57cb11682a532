// A ListDetailLayout whose detail is a submission. `listSelection` comes from useListSelection.
// The selection is cleared when `isListed(summary)` turns false, as after a change of filter.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ListDetailLayout } from '../ui';
import { SubmissionDetail } from './SubmissionDetail';

export const SubmissionListLayout = ({ listSelection, isListed, icon, ...layoutProps }) => {
  const { t } = useTranslation('submissions');
  const { selection, clearSelection } = listSelection;
  const isSelectionStale = selection !== null && !isListed(selection.summary);

  useEffect(() => {
    if (isSelectionStale) {
      clearSelection();
    }
  }, [clearSelection, isSelectionStale]);

  return (
    <ListDetailLayout
      detail={
        selection && <SubmissionDetail key={selection.id} {...selection} onClose={clearSelection} />
      }
      placeholder={{ icon, title: t('noSelection.title'), message: t('noSelection.message') }}
      onCloseDetail={clearSelection}
      {...layoutProps}
    />
  );
};
