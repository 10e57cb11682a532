import { useNavigation } from '@react-navigation/native';
import { isEditable } from '../../server/contract/submissions';
import { useServices } from '../context/ServicesContext';
import { usePermission } from '../context/SessionContext';
import { FORM_ROUTE_BY_KIND, ROUTES } from '../navigation/routes';
import { replaceIfFocused } from '../navigation/screenActions';

/** Opens drafts and server records on the right screen. `method` is `navigate` or `replace`. */
export function useSubmissionNavigation(method = 'navigate') {
  const navigation = useNavigation();
  const { draftsService } = useServices();
  const isReviewer = usePermission('submissions.review');

  function openScreen(routeName, params) {
    if (method === 'replace') {
      replaceIfFocused(navigation, routeName, params);
    } else {
      navigation.navigate(routeName, params);
    }
  }

  function editDraft({ kind, localId }) {
    openScreen(FORM_ROUTE_BY_KIND[kind], { localId });
  }

  function openDraft(draft) {
    if (draft.syncState === 'editing') {
      editDraft(draft);
    } else {
      openScreen(ROUTES.draftStatus, { kind: draft.kind, localId: draft.localId });
    }
  }

  /** Continues this device's draft of the record, if there is one. */
  function editSubmission(submission) {
    const draft = draftsService.store
      .getState()
      .drafts.find(({ serverId }) => serverId === submission.id);
    if (draft) {
      openDraft(draft);
    } else {
      openScreen(FORM_ROUTE_BY_KIND[submission.kind], { submission });
    }
  }

  /** A draft or returned record opens as a form, except for a reviewer, who reads it first. */
  function openSubmission(submission) {
    if (isEditable(submission) && !isReviewer) {
      editSubmission(submission);
    } else {
      openScreen(ROUTES.submissionDetail, getDetailParams(submission));
    }
  }

  return { editDraft, openDraft, editSubmission, openSubmission };
}

/** Returns the props of SubmissionDetail. The summary lets it show the figures offline. */
export function getDetailParams(summary) {
  return { kind: summary.kind, id: summary.id, summary };
}
