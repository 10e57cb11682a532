// The footer of a draft or returned record's detail.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { Button, StickyFooter } from '../ui';
import { DeleteSubmissionSheet } from './DeleteSubmissionSheet';

export const EditFooter = ({ submission, onDeleted }) => {
  const { t } = useTranslation();
  const { editSubmission } = useSubmissionNavigation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <>
      <StickyFooter>
        <Button
          label={t('delete')}
          variant="secondary"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
        <Button label={t('edit')} onPress={() => editSubmission(submission)} />
      </StickyFooter>
      {isDeleteSheetOpen && (
        <DeleteSubmissionSheet
          kind={submission.kind}
          id={submission.id}
          onDeleted={onDeleted}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
};
