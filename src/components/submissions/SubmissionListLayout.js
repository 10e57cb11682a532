// A ListDetailLayout whose detail is a submission. `listSelection` comes from useListSelection.
import { useTranslation } from 'react-i18next';
import { ListDetailLayout } from '../ui';
import { SubmissionDetail } from './SubmissionDetail';

export const SubmissionListLayout = ({ listSelection, icon, ...layoutProps }) => {
  const { t } = useTranslation('submissions');
  const { selection, clearSelection } = listSelection;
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
