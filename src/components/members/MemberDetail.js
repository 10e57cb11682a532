// One member. It is a virtualized list, because a dues history can span decades.
import { useTranslation } from 'react-i18next';
import { capitalizeFirstLetter } from '../../../server/contract/formatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMembers';
import { useRefresh } from '../../hooks/useRefresh';
import { QueryView } from '../query/QueryView';
import { GroupedList, ListItem, ListSection, Skeleton, ValueRow } from '../ui';
import { MemberOverview } from './MemberOverview';

export const MemberDetail = ({ memberId }) => {
  const { t } = useTranslation('members');
  const { formatMoney, formatMonth } = useFormatters();
  const query = useMember(memberId);
  const refreshMember = useRefresh(query);

  const renderPayment = ({ month, amountCents }) => (
    <ValueRow
      isTabular
      label={capitalizeFirstLetter(formatMonth(month))}
      value={formatMoney(amountCents)}
    />
  );

  return (
    <QueryView
      query={query}
      skeleton={<Skeleton hasHeading hasAvatars />}
      offlineText={{ title: t('offline') }}
    >
      {member => (
        <GroupedList
          header={<MemberOverview member={member} />}
          items={member.duesPayments}
          getGroupTitle={() => t('detail.duesHistory')}
          renderItem={renderPayment}
          footer={
            member.duesPayments.length === 0 && (
              <ListSection title={t('detail.duesHistory')}>
                <ListItem title={t('detail.noDues')} titleColor="onSurfaceMuted" />
              </ListSection>
            )
          }
          onRefresh={refreshMember}
        />
      )}
    </QueryView>
  );
};
