// The secondary actions at the end of a form: history, discard and delete.
import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { ROUTES } from '../../navigation/routes';
import { DeleteSubmissionSheet } from '../submissions/DeleteSubmissionSheet';
import { ListItem, ListSection } from '../ui';
import { DiscardDraftSheet } from './DiscardDraftSheet';

export const DraftFormActions = ({ draft, autosaver }) => {
  const { t } = useTranslation('drafts');
  const navigation = useNavigation();
  const { draftsService } = useServices();
  const hasLocalChanges = useStore(autosaver.store, state => state.saveStatus !== 'untouched');
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const { kind, localId, serverId } = draft;

  const discardDraft = async () => {
    await autosaver.runFinalOperation(() => draftsService.deleteDraft(localId));
    navigation.goBack();
  };

  return (
    <>
      <ListSection>
        {serverId && (
          <ListItem
            icon="clock"
            title={t('submissions:history.title')}
            onPress={() =>
              navigation.navigate(ROUTES.submissionDetail, { kind, id: serverId, isReadOnly: true })
            }
          />
        )}
        {hasLocalChanges && (
          <ListItem
            icon="x-circle"
            title={t(serverId ? 'discard.changesAction' : 'discard.action')}
            onPress={() => setOpenSheetName('discard')}
            isDestructive
          />
        )}
        {serverId && (
          <ListItem
            icon="trash-2"
            title={t(`submissions:delete.action.${kind}`)}
            onPress={() => setOpenSheetName('delete')}
            isDestructive
          />
        )}
      </ListSection>
      {openSheetName === 'discard' && (
        <DiscardDraftSheet draft={draft} onConfirm={discardDraft} onClose={closeSheet} />
      )}
      {openSheetName === 'delete' && (
        <DeleteSubmissionSheet
          kind={kind}
          id={serverId}
          onDeleted={discardDraft}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
