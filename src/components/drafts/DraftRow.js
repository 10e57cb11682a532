// A draft of either kind. It opens the form, or the draft's status if it is queued or failed.
import { useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { joinTexts } from '../../utils/joinTexts';
import { ICON_BY_KIND } from '../../utils/submissionText';
import { SubmissionStatusLabel } from '../submissions/SubmissionStatusLabel';
import { ListItem } from '../ui';
import { useDraftText } from './useDraftText';

const ICON_BY_SYNC_STATE = {
  queued: 'upload-cloud',
  sending: 'upload-cloud',
  failed: 'alert-circle',
};

export const DraftRow = ({ draft, icon }) => {
  const { openDraft } = useSubmissionNavigation();
  const { title, affiliateLabel, amountText, stateText, hasProblem } = useDraftText(draft);
  const isEditing = draft.syncState === 'editing';
  const problemColor = hasProblem ? 'error' : undefined;
  return (
    <ListItem
      icon={icon ?? ICON_BY_SYNC_STATE[draft.syncState] ?? ICON_BY_KIND[draft.kind]}
      iconColor={problemColor}
      title={joinTexts(affiliateLabel, title)}
      subtitle={joinTexts(isEditing && amountText, stateText)}
      subtitleColor={problemColor}
      trailing={!isEditing && <SubmissionStatusLabel status={draft.syncState} />}
      onPress={() => openDraft(draft)}
    />
  );
};
