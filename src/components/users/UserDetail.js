// One user's account and the actions on it. It fills a screen or a detail pane.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefresh } from '../../hooks/useRefresh';
import { useUser } from '../../hooks/useUsers';
import { ROUTES } from '../../navigation/routes';
import { toCalendarDate } from '../../utils/calendarDate';
import { QueryView } from '../query/QueryView';
import { Button, InlineAlert, PersonHeading, ScrollContent, StickyFooter, ValueRow } from '../ui';
import { AccessSection } from './AccessSection';
import { AccountSection } from './AccountSection';
import { UserStatusLabel } from './UserStatusLabel';

export const UserDetail = ({ userId }) => {
  const { t } = useTranslation('users');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isOwnAccount = useProfile().id === userId;
  const query = useUser(userId);
  const refreshUser = useRefresh(query);

  return (
    <QueryView query={query}>
      {user => (
        <>
          <ScrollContent onRefresh={refreshUser}>
            <PersonHeading name={user.fullName}>
              <UserStatusLabel status={user.status} />
            </PersonHeading>
            {user.status !== 'active' && (
              <InlineAlert tone="info" message={t(`statusNotice.${user.status}`)} />
            )}
            <AccountSection user={user}>
              <ValueRow
                label={t('added')}
                value={formatDate(toCalendarDate(new Date(user.createdAt)))}
              />
            </AccountSection>
            {!isOwnAccount && <AccessSection user={user} />}
          </ScrollContent>
          <StickyFooter>
            <Button
              icon="edit-2"
              variant="secondary"
              label={t('common:edit')}
              onPress={() => navigation.navigate(ROUTES.userForm, { userId })}
            />
          </StickyFooter>
        </>
      )}
    </QueryView>
  );
};
