// The paged results of the search `params`. The previous rows stay, dimmed, while it loads.
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../context/SessionContext';
import { useDirectory } from '../../hooks/useDirectory';
import { useMemberSearch } from '../../hooks/useMembers';
import { findAffiliate } from '../../services/directorySearch';
import { PagedList } from '../query/PagedList';
import { Skeleton } from '../ui';
import { MemberRow } from './MemberRow';

export const MemberResults = ({ params, selectedId, onSelect }) => {
  const { t } = useTranslation('members');
  const query = useMemberSearch(params);
  const directory = useDirectory().data;
  const spansAffiliates = usePermission('allAffiliates.access') && !params.affiliateId;

  const renderMember = member => (
    <MemberRow
      member={member}
      affiliate={spansAffiliates && directory && findAffiliate(directory.items, member.affiliateId)}
      isSelected={member.id === selectedId}
      onSelect={onSelect}
    />
  );

  return (
    <PagedList
      // Each search starts at the top.
      key={JSON.stringify(params)}
      query={query}
      renderItem={renderMember}
      skeleton={<Skeleton hasAvatars />}
      emptyText={{ icon: 'search', title: t('noMatches.title'), message: t('noMatches.message') }}
      offlineText={{ title: t('offline') }}
      aria-busy={query.isPlaceholderData}
      style={query.isPlaceholderData && styles.previousRows}
    />
  );
};

const styles = StyleSheet.create({
  previousRows: { opacity: 0.5 },
});
