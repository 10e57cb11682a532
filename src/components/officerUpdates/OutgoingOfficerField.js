// Picks the outgoing officer among the `positions` that have the form's title.
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { filterPositionsByTitle } from '../../services/officerUpdateForm';
import { SelectField } from '../forms';
import { InlineAlert } from '../ui';
import { describeTerm } from './describeTerm';
import { EmptyOutgoingOfficerField } from './EmptyOutgoingOfficerField';
import { EndedTermAlert } from './EndedTermAlert';
import { setOutgoingPosition } from './setOutgoingPosition';

export const OutgoingOfficerField = ({ positions }) => {
  const { t } = useTranslation('officerUpdates');
  const formatters = useFormatters();
  const form = useFormContext();
  const hasDirectory = useDirectory().data !== undefined;
  const [title, savedPosition, effectiveDate] = useWatch({
    name: ['title', 'position', 'effectiveDate'],
  });

  // The chosen position remains an option after it has left the directory.
  const listedPosition = positions.find(({ id }) => id === savedPosition?.id);
  const position = listedPosition ?? savedPosition;
  const candidates = [...new Set([...filterPositionsByTitle(positions, title), position])].filter(
    Boolean,
  );
  if (candidates.length === 0) {
    return <EmptyOutgoingOfficerField />;
  }

  const selectPosition = positionId => {
    const selectedPosition = candidates.find(({ id }) => id === positionId);
    setOutgoingPosition(form, selectedPosition);
  };

  return (
    <>
      <SelectField
        name="positionId"
        label={t('outgoing.label')}
        hint={position && describeTerm(t, formatters, position)}
        options={candidates.map(({ id, personName }) => ({ value: id, label: personName }))}
        onValueChange={selectPosition}
      />
      {hasDirectory && savedPosition && !listedPosition ? (
        <InlineAlert
          tone="warning"
          message={t('outgoing.notInDirectory', { name: savedPosition.personName })}
        />
      ) : (
        <EndedTermAlert position={position} effectiveDate={effectiveDate} />
      )}
    </>
  );
};
