// Picks an affiliate from the cached directory. `clearLabel` adds an option whose value is null.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffiliateSearch } from '../../hooks/useAffiliateSearch';
import { useDirectory } from '../../hooks/useDirectory';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { QueryView } from '../query/QueryView';
import { OptionSheet, SearchBar, Skeleton } from '../ui';

const NO_AFFILIATES = [];

export const AffiliateSheet = ({ clearLabel, ...sheetProps }) => {
  const { t } = useTranslation();
  const directoryQuery = useDirectory();
  const [searchText, setSearchText] = useState('');
  const affiliates = useAffiliateSearch(directoryQuery.data?.items ?? NO_AFFILIATES, searchText);

  const options = affiliates.map(affiliate => ({
    value: affiliate.id,
    label: getAffiliateLabel(t, affiliate),
    description: affiliate.name,
  }));
  const hasClearOption = Boolean(clearLabel) && searchText === '' && options.length > 0;

  return (
    <OptionSheet
      title={t('affiliate')}
      searchBar={
        <SearchBar label={t('searchAffiliates')} value={searchText} onChangeText={setSearchText} />
      }
      options={hasClearOption ? [{ value: null, label: clearLabel }, ...options] : options}
      emptyView={
        directoryQuery.data ? undefined : (
          <QueryView query={directoryQuery} skeleton={<Skeleton />} />
        )
      }
      {...sheetProps}
    />
  );
};
