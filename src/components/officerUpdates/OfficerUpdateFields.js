// The fields of an officer update. The change type decides which of them are shown.
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { subtractOneYear } from '../../../server/contract/dates';
import { CHANGE_TYPES } from '../../../server/contract/enums';
import { hasIncomingOfficer, hasOutgoingOfficer } from '../../../server/contract/officerUpdates';
import { findUniquePosition } from '../../services/officerUpdateForm';
import { getCurrentDate } from '../../utils/calendarDate';
import { DateField, SelectField, TextField } from '../forms';
import { OfficerTitleField } from './OfficerTitleField';
import { OutgoingOfficerField } from './OutgoingOfficerField';
import { setOutgoingPosition } from './setOutgoingPosition';
import { useOfficerPositions } from './useOfficerPositions';

const FIELD_ORDER = [
  'titleOption',
  'title',
  'positionId',
  'personName',
  'effectiveDate',
  'contactPhone',
  'contactEmail',
];

export const OfficerUpdateFields = () => {
  const { t } = useTranslation('officerUpdates');
  const form = useFormContext();
  // react-hook-form focuses errors in order of registration, and some fields mount later.
  useState(() => FIELD_ORDER.forEach(name => form.register(name)));
  const [affiliateId, changeType] = useWatch({ name: ['affiliateId', 'changeType'] });
  const positions = useOfficerPositions(affiliateId);
  const hasIncomingFields = hasIncomingOfficer(changeType);

  const handleTypeChange = () => {
    const { position, title } = form.getValues();
    setOutgoingPosition(form, position ?? findUniquePosition(positions, title));
  };

  return (
    <>
      <SelectField
        name="changeType"
        label={t('changeType')}
        options={CHANGE_TYPES.map(value => ({ value, label: t(`changeTypes.${value}`) }))}
        onValueChange={handleTypeChange}
      />
      <OfficerTitleField positions={positions} />
      {hasOutgoingOfficer(changeType) && <OutgoingOfficerField positions={positions} />}
      {hasIncomingFields && <TextField name="personName" type="name" label={t('personName')} />}
      <DateField
        name="effectiveDate"
        label={t('effectiveDate')}
        minimumDate={subtractOneYear(getCurrentDate())}
      />
      {hasIncomingFields && (
        <>
          <TextField
            name="contactPhone"
            type="phone"
            label={t('contactPhone')}
            nextFieldName="contactEmail"
          />
          <TextField
            name="contactEmail"
            type="email"
            label={t('contactEmail')}
            hint={t('contactHint')}
            nextFieldName="reason"
          />
        </>
      )}
      <TextField name="reason" type="prose" label={t('reason')} hint={t('reasonHint')} />
    </>
  );
};
