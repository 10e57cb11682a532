// An officer title, picked or typed. It preselects the only one of `positions` with that title.
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CUSTOM_TITLE_OPTION,
  findUniquePosition,
  listTitleOptions,
} from '../../services/officerUpdateForm';
import { getOfficerTitleLabel } from '../../utils/submissionText';
import { SelectField, TextField } from '../forms';
import { setOutgoingPosition } from './setOutgoingPosition';

export const OfficerTitleField = ({ positions }) => {
  const { t } = useTranslation('officerUpdates');
  const form = useFormContext();
  const titleOption = useWatch({ name: 'titleOption' });
  const options = listTitleOptions(positions, titleOption).map(value => ({
    value,
    label: value === CUSTOM_TITLE_OPTION ? t('customTitleOption') : getOfficerTitleLabel(t, value),
  }));

  const setTitle = title => {
    form.setValue('title', title);
    setOutgoingPosition(form, findUniquePosition(positions, title));
  };

  return (
    <>
      <SelectField
        name="titleOption"
        label={t('title')}
        options={options}
        onValueChange={option => setTitle(option === CUSTOM_TITLE_OPTION ? '' : option)}
      />
      {titleOption === CUSTOM_TITLE_OPTION && (
        <TextField name="title" type="name" label={t('customTitle')} onChangeText={setTitle} />
      )}
    </>
  );
};
