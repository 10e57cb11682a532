import { STANDARD_OFFICER_TITLES } from '../../../../contract/enums.js';
import { hasIncomingOfficer } from '../../../../contract/officerUpdates.js';

/** @returns {import('./recordContent.js').KindContent} */
export function buildOfficerUpdateContent(update, t, { formatDate }) {
  const { changeType, title, effectiveDate } = update;
  const valueByFieldName = {
    title: STANDARD_OFFICER_TITLES.includes(title) ? t(`officerTitles.${title}`) : title,
    outgoingOfficer: update.position?.personName,
    incomingOfficer: hasIncomingOfficer(changeType) ? update.personName : null,
    phone: update.contactPhone,
    email: update.contactEmail,
  };
  return {
    subtitle: t(`officer_update.changeTypes.${changeType}`),
    fileDate: effectiveDate,
    highlight: { label: t('officer_update.effectiveDate'), value: formatDate(effectiveDate) },
    fields: Object.entries(valueByFieldName)
      .filter(([, value]) => value)
      .map(([name, value]) => ({ label: t(`officer_update.fields.${name}`), value })),
    note: { label: t('officer_update.reason'), value: update.reason },
  };
}
