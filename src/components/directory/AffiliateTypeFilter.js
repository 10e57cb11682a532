// Selects `all` or one affiliate type. It is memoized because its screen renders on every keystroke.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AFFILIATE_TYPES } from '../../../server/contract/enums';
import { SegmentedControl } from '../ui';

const TYPE_FILTERS = ['all', ...AFFILIATE_TYPES];

export const AffiliateTypeFilter = memo(props => {
  const { t } = useTranslation('directory');
  return (
    <SegmentedControl
      label={t('filter.label')}
      options={TYPE_FILTERS.map(value => ({ value, label: t(`filter.${value}`) }))}
      {...props}
    />
  );
});
