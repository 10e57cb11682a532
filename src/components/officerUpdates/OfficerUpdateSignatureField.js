// The signature of an officer update. The pad shows the change that is being signed.
import { useTranslation } from 'react-i18next';
import { joinTexts } from '../../utils/joinTexts';
import { getDraftTitle } from '../../utils/submissionText';
import { SignatureField } from '../signature/SignatureField';

export const OfficerUpdateSignatureField = ({ rules }) => {
  const { t, i18n } = useTranslation('officerUpdates');
  const getSummary = payload =>
    joinTexts(getDraftTitle(i18n, { kind: 'officer_update', payload }), payload.personName.trim());

  return <SignatureField rules={rules} statement={t('statement')} getSummary={getSummary} />;
};
