// A user's role and, for an administrator, the affiliate that the role applies to.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../context/SessionContext';
import { listAssignableRoles, requiresAffiliate } from '../../services/accountForms';
import { AffiliateField } from '../affiliates/AffiliateField';
import { SelectField } from '../forms';

export const RoleFields = () => {
  const { t } = useTranslation('users');
  const profile = useProfile();
  const hasAllAffiliates = usePermission('allAffiliates.access');
  const role = useWatch({ name: 'role' });
  return (
    <>
      <SelectField
        name="role"
        label={t('role')}
        hint={t(`form.roleHint.${role}`)}
        options={listAssignableRoles(profile).map(value => ({
          value,
          label: t(`common:roles.${value}`),
        }))}
      />
      {hasAllAffiliates && requiresAffiliate(role) && <AffiliateField />}
    </>
  );
};
