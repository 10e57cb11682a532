// The actions that another user's status allows. Each asks for confirmation.
import { useState } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { cacheUser } from '../../hooks/useUsers';
import { showToast } from '../../utils/showToast';
import { ConfirmationSheet, ListItem, ListSection } from '../ui';

// `name` is both a function of usersService and a translation key.
const RESEND_INVITE = { name: 'resendInvite', icon: 'send' };
const DEACTIVATE = { name: 'deactivateUser', icon: 'user-x', isDestructive: true };
const REACTIVATE = { name: 'reactivateUser', icon: 'user-check' };

const ACTIONS_BY_STATUS = {
  active: [DEACTIVATE],
  invited: [RESEND_INVITE, DEACTIVATE],
  inactive: [REACTIVATE],
};

export const AccessSection = ({ user }) => {
  const { t } = useTranslation('users');
  const queryClient = useQueryClient();
  const { usersService } = useServices();
  const [selectedAction, setSelectedAction] = useState(null);

  const getActionText = (action, key) =>
    t(`${action.name}.${key}`, { name: user.fullName, email: user.email });

  const runSelectedAction = async () => {
    cacheUser(queryClient, await usersService[selectedAction.name](user.id));
    showToast(getActionText(selectedAction, 'done'));
  };

  return (
    <>
      <ListSection title={t('access')}>
        {ACTIONS_BY_STATUS[user.status].map(action => (
          <ListItem
            key={action.name}
            icon={action.icon}
            title={getActionText(action, 'action')}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => setSelectedAction(action)}
          />
        ))}
      </ListSection>
      {selectedAction && (
        <ConfirmationSheet
          isDestructive={selectedAction.isDestructive}
          title={getActionText(selectedAction, 'title')}
          message={getActionText(selectedAction, 'message')}
          confirmLabel={getActionText(selectedAction, 'confirm')}
          onConfirm={runSelectedAction}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </>
  );
};
