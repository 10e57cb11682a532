// The signed-in user's profile, the language, the password and sign-out.
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { SignOutRow } from '../../components/settings/SignOutRow';
import {
  AppText,
  ListItem,
  ListSection,
  PersonHeading,
  ScreenContainer,
  ScrollContent,
} from '../../components/ui';
import { AccountSection } from '../../components/users/AccountSection';
import { useProfile } from '../../context/SessionContext';
import { ROUTES } from '../../navigation/routes';

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  return (
    <ScreenContainer title={t('common:features.settings')}>
      <ScrollContent>
        <PersonHeading name={profile.fullName}>
          {profile.affiliate && <AppText variant="secondary">{profile.affiliate.name}</AppText>}
        </PersonHeading>
        <AccountSection user={profile} />
        <ListSection title={t('general')}>
          <LanguageRow />
          <ListItem
            icon="lock"
            title={t('password.title')}
            onPress={() => navigation.navigate(ROUTES.changePassword)}
          />
        </ListSection>
        <ListSection>
          <SignOutRow />
        </ListSection>
        <AppText variant="caption" align="center" selectable>
          {t('version', { version })}
        </AppText>
      </ScrollContent>
    </ScreenContainer>
  );
};
