// Every local and council, searched on the device so that it works offline.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DirectoryQueryView } from '../../components/affiliates/DirectoryQueryView';
import { AffiliateDetail } from '../../components/directory/AffiliateDetail';
import { AffiliateTypeFilter } from '../../components/directory/AffiliateTypeFilter';
import { DirectoryList } from '../../components/directory/DirectoryList';
import { LastUpdatedLabel } from '../../components/directory/LastUpdatedLabel';
import { Button, ListDetailLayout, SearchBar, Skeleton, StickyFooter } from '../../components/ui';
import { usePermission } from '../../context/SessionContext';
import { useDirectory } from '../../hooks/useDirectory';
import { useListSelection } from '../../hooks/useListSelection';
import { ROUTES } from '../../navigation/routes';

export const DirectoryScreen = ({ navigation }) => {
  const { t } = useTranslation('directory');
  const canAdd = usePermission('affiliates.manage');
  const query = useDirectory();
  const [searchText, setSearchText] = useState('');
  const [typeFilter, setTypeFilter] = useState('all');
  const { selection, selectItem, clearSelection } = useListSelection(ROUTES.affiliateDetail);

  return (
    <ListDetailLayout
      title={t('common:features.directory')}
      controls={
        <>
          <SearchBar
            label={t('common:searchAffiliates')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <AffiliateTypeFilter value={typeFilter} onChange={setTypeFilter} />
          {query.data && <LastUpdatedLabel timestamp={query.dataUpdatedAt} />}
        </>
      }
      detail={selection && <AffiliateDetail {...selection} onSelectAffiliate={selectItem} />}
      placeholder={{
        icon: 'book-open',
        title: t('noSelection.title'),
        message: t('noSelection.message'),
      }}
      onCloseDetail={clearSelection}
    >
      <DirectoryQueryView query={query} skeleton={<Skeleton />}>
        {() => (
          <DirectoryList
            query={query}
            searchText={searchText}
            type={typeFilter === 'all' ? undefined : typeFilter}
            selectedId={selection?.affiliateId}
            onSelect={selectItem}
          />
        )}
      </DirectoryQueryView>
      {canAdd && (
        <StickyFooter>
          <Button
            label={t('addAffiliate')}
            icon="plus"
            onPress={() => navigation.navigate(ROUTES.affiliateForm)}
          />
        </StickyFooter>
      )}
    </ListDetailLayout>
  );
};
