// Searches members on the server as the user types.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isMemberSearchComplete } from '../../../server/contract/members';
import { MemberDetail } from '../../components/members/MemberDetail';
import { MemberFilters } from '../../components/members/MemberFilters';
import { MemberResults } from '../../components/members/MemberResults';
import { EmptyView, ListDetailLayout, SearchBar } from '../../components/ui';
import { useIsOffline } from '../../context/OfflineContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useListSelection } from '../../hooks/useListSelection';
import { ROUTES } from '../../navigation/routes';
import { buildInitialFilters, buildSearchParams } from '../../services/memberFilters';
import { getCurrentDate } from '../../utils/calendarDate';

export const MembersScreen = () => {
  const { t } = useTranslation('members');
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(() => buildInitialFilters(getCurrentDate()));
  const { selection, selectItem, clearSelection } = useListSelection(ROUTES.memberDetail);
  const params = buildSearchParams(useDebouncedValue(searchText), filters);

  const startText = isOffline
    ? { icon: 'wifi-off', title: t('offline'), message: t('common:load.offlineMessage') }
    : { icon: 'search', title: t('start.title'), message: t('start.message') };

  return (
    <ListDetailLayout
      title={t('common:features.members')}
      controls={
        <>
          <SearchBar label={t('searchLabel')} value={searchText} onChangeText={setSearchText} />
          <MemberFilters filters={filters} onChange={setFilters} />
        </>
      }
      detail={selection && <MemberDetail key={selection.memberId} {...selection} />}
      placeholder={{
        icon: 'user',
        title: t('noSelection.title'),
        message: t('noSelection.message'),
      }}
      onCloseDetail={clearSelection}
    >
      {isMemberSearchComplete(params) ? (
        <MemberResults params={params} selectedId={selection?.memberId} onSelect={selectItem} />
      ) : (
        <EmptyView {...startText} />
      )}
    </ListDetailLayout>
  );
};
