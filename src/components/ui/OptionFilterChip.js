// A FilterChip that picks one of `options` in a sheet. It shows `label` while `value` is null.
import { useState } from 'react';
import { FilterChip } from './FilterChip';
import { OptionSheet } from './OptionSheet';

export const OptionFilterChip = ({ label, ...sheetProps }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { options, value } = sheetProps;
  return (
    <>
      <FilterChip
        label={value === null ? label : options.find(option => option.value === value).label}
        isActive={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
