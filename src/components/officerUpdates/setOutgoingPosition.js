import { buildPositionValues } from '../../services/officerUpdateForm';

/** Makes `position`, which can be null, the outgoing officer of an officer update form. */
export function setOutgoingPosition({ getValues, setValue, trigger }, position) {
  for (const [name, value] of Object.entries(buildPositionValues(getValues(), position))) {
    setValue(name, value);
  }
  trigger();
}
