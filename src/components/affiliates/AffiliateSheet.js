// Picks an affiliate, of `type` if given, from the cached directory.
// `clearLabel` adds an option whose value is null.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffiliateSearch } from '../../hooks/useAffiliateSearch';
import { useDirectory } from '../../hooks/useDirectory';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { OptionSheet, SearchBar, Skeleton } from '../ui';
import { DirectoryQueryView } from './DirectoryQueryView';

export const AffiliateSheet = ({ type, clearLabel, ...sheetProps }) => {
  const { t } = useTranslation();
  const directoryQuery = useDirectory();
  const [searchText, setSearchText] = useState('');
  const matches = useAffiliateSearch(directoryQuery.data, searchText, type);

  const options = matches.map(({ affiliate, officer }) => ({
    value: affiliate.id,
    // A getter translates only the rendered rows, not thousands of labels per keystroke.
    get label() {
      return getAffiliateLabel(t, affiliate);
    },
    description: joinTexts(affiliate.name, officer?.personName),
  }));
  const hasClearOption = clearLabel && searchText === '' && directoryQuery.data;

  return (
    <OptionSheet
      title={t('affiliate')}
      searchBar={
        <SearchBar label={t('searchAffiliates')} value={searchText} onChangeText={setSearchText} />
      }
      options={hasClearOption ? [{ value: null, label: clearLabel }, ...options] : options}
      emptyView={
        directoryQuery.data ? undefined : (
          <DirectoryQueryView query={directoryQuery} skeleton={<Skeleton />} />
        )
      }
      {...sheetProps}
    />
  );
};
