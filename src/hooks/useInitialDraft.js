import { useEffect, useState } from 'react';
import { useRoute } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { createLocalDraft } from '../services/localDraft';

/**
 * Returns the draft that a form screen edits: the stored one for the route param `localId`, a new
 * one for the server record in the param `submission`, or else a new, empty one. A new draft is
 * not stored until its form changes.
 */
export function useInitialDraft({ kind, createEmptyValues, convertToValues }) {
  const { draftsService } = useServices();
  const { localId, submission } = useRoute().params ?? {};

  const [draft] = useState(() => {
    if (localId) {
      return draftsService.findDraft(localId);
    }
    const payload = submission ? convertToValues(submission) : createEmptyValues();
    return createLocalDraft({ kind, payload, serverRecord: submission });
  });

  useEffect(() => {
    draftsService.markDraftOpened(draft.localId);
  }, [draft, draftsService]);

  return draft;
}
