// The accounts of an officer's affiliate. An administrator searches and filters all accounts.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AffiliateFilterChip } from '../../components/affiliates/AffiliateFilterChip';
import { PagedList } from '../../components/query/PagedList';
import {
  Button,
  FilterChipRow,
  ListDetailLayout,
  SearchBar,
  Skeleton,
  StickyFooter,
} from '../../components/ui';
import { UserDetail } from '../../components/users/UserDetail';
import { UserRow } from '../../components/users/UserRow';
import { usePermission } from '../../context/SessionContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useListSelection } from '../../hooks/useListSelection';
import { useUserList } from '../../hooks/useUsers';
import { ROUTES } from '../../navigation/routes';

export const UsersScreen = ({ navigation }) => {
  const { t } = useTranslation('users');
  const hasAllAffiliates = usePermission('allAffiliates.access');
  const [searchText, setSearchText] = useState('');
  const [affiliateId, setAffiliateId] = useState(null);
  const { selection, selectItem, clearSelection } = useListSelection(ROUTES.userDetail);
  const filters = { q: useDebouncedValue(searchText.trim()) || undefined, affiliateId };
  const query = useUserList(filters);

  const getEmptyText = (key, icon) => ({
    icon,
    title: t(`${key}.title`),
    message: t(`${key}.message`),
  });

  const renderUser = user => (
    <UserRow
      user={user}
      isSelected={user.id === selection?.userId}
      onPress={() => selectItem({ userId: user.id })}
    />
  );

  return (
    <ListDetailLayout
      title={t('common:features.users')}
      controls={
        hasAllAffiliates && (
          <>
            <SearchBar label={t('search')} value={searchText} onChangeText={setSearchText} />
            <FilterChipRow>
              <AffiliateFilterChip value={affiliateId} onChange={setAffiliateId} />
            </FilterChipRow>
          </>
        )
      }
      detail={selection && <UserDetail key={selection.userId} userId={selection.userId} />}
      placeholder={getEmptyText('noSelection', 'users')}
      onCloseDetail={clearSelection}
    >
      <PagedList
        // Each search starts at the top.
        key={JSON.stringify(filters)}
        query={query}
        renderItem={renderUser}
        skeleton={<Skeleton hasAvatars />}
        emptyText={filters.q ? getEmptyText('noMatches', 'search') : getEmptyText('empty', 'users')}
        offlineText={{ title: t('offlineTitle') }}
      />
      <StickyFooter>
        <Button
          icon="user-plus"
          label={t('add')}
          onPress={() => navigation.navigate(ROUTES.userForm, { affiliateId })}
        />
      </StickyFooter>
    </ListDetailLayout>
  );
};
