import { useCallback, useEffect } from 'react';
import { toNestErrors } from '@hookform/resolvers';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import { usePermission } from '../context/SessionContext';
import { ROUTES } from '../navigation/routes';
import { replaceIfFocused } from '../navigation/screenActions';
import { isSignatureCurrent } from '../services/signatureValues';
import { validateSubmission } from '../services/submissionValidation';
import { getCurrentDate } from '../utils/calendarDate';
import { useAsyncAction } from './useAsyncAction';
import { useDraftAutosave } from './useDraftAutosave';

/** A react-hook-form resolver whose output is the request body. */
function resolveSubmission(values, { rules, status, version }, options) {
  const { requestBody, fieldErrors } = validateSubmission(rules, values, {
    status,
    version,
    currentDate: getCurrentDate(),
  });
  if (requestBody) {
    return { values: requestBody, errors: {} };
  }
  const errors = Object.entries(fieldErrors).map(([name, message]) => [
    name,
    { type: 'schema', message },
  ]);
  return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
}

/** Clears the signature when a value changes, or when `rules` brings new rates. */
function useSignatureInvalidation({ getValues, setValue, subscribe }, rules) {
  const clearStaleSignature = useCallback(() => {
    const values = getValues();
    if (values.signatureSvg && !isSignatureCurrent(values, rules.buildContent(values))) {
      setValue('signatureSvg', null);
    }
  }, [getValues, rules, setValue]);

  useEffect(() => {
    clearStaleSignature();
    return subscribe({ formState: { values: true }, callback: clearStaleSignature });
  }, [clearStaleSignature, subscribe]);
}

/**
 * The state of a PCT report or officer update form: validation, autosave and queuing.
 * `rules` is a memoized FormRules. For staff, `submitAction` sends a draft to the officers.
 * Until `isFinalStep`, the form is validated as a draft, which needs no signature.
 */
export function useSubmissionForm(draft, rules, { isFinalStep = true } = {}) {
  const navigation = useNavigation();
  const { draftsService, syncService } = useServices();
  const canSign = usePermission('submissions.submit');
  const form = useForm({
    defaultValues: draft.payload,
    resolver: resolveSubmission,
    context: {
      rules,
      status: canSign && isFinalStep ? 'submitted' : 'draft',
      version: draft.serverVersion,
    },
    mode: 'all',
  });
  const autosaver = useDraftAutosave(form, draft);
  useSignatureInvalidation(form, rules);

  async function enqueueRequest(requestBody) {
    await autosaver.runFinalOperation(payload =>
      draftsService.enqueueDraft(draft, payload, requestBody),
    );
    syncService.processQueue();
    replaceIfFocused(navigation, ROUTES.draftStatus, { kind: draft.kind, localId: draft.localId });
  }

  const submitAction = useAsyncAction(onInvalid => form.handleSubmit(enqueueRequest, onInvalid)());

  return { draft, rules, form, autosaver, canSign, submitAction };
}
