// The four counts of the PCT form, with the "Fill from…" action.
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PCT_CATEGORIES } from '../../../server/contract/enums';
import { ListSection } from '../ui';
import { FillCountsSheet } from './FillCountsSheet';
import { MemberCountRow } from './MemberCountRow';

export const MemberCountsSection = ({ rates }) => {
  const { t } = useTranslation('pct');
  const { setValue } = useFormContext();
  const [affiliateId, month] = useWatch({ name: ['affiliateId', 'month'] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const fillCounts = lines => {
    for (const { category, memberCount } of lines) {
      setValue(`memberCounts.${category}`, String(memberCount), {
        shouldTouch: true,
        shouldValidate: true,
      });
    }
    setIsSheetOpen(false);
  };

  return (
    <>
      <ListSection
        isInForm
        title={t('members')}
        action={affiliateId && { label: t('fill.action'), onPress: () => setIsSheetOpen(true) }}
      >
        {PCT_CATEGORIES.map((category, index) => (
          <MemberCountRow
            key={category}
            category={category}
            nextCategory={PCT_CATEGORIES[index + 1]}
            inputLabel={t(`countLabel.${category}`)}
            month={month}
            rates={rates}
          />
        ))}
      </ListSection>
      {isSheetOpen && (
        <FillCountsSheet
          affiliateId={affiliateId}
          month={month}
          onFill={fillCounts}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
