// The user's name, affiliate and role at the top of Home.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/SessionContext';
import { spacing } from '../../theme/tokens';
import { joinTexts } from '../../utils/joinTexts';
import { AppText } from '../ui';
import { getUserAffiliateLabel } from '../users/userText';

function getDayPeriod(hour) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export const Greeting = () => {
  const { t } = useTranslation();
  const { fullName, affiliate, role } = useProfile();
  const [firstName] = fullName.split(' ');
  return (
    <View style={styles.greeting}>
      <AppText variant="display" role="heading">
        {t(`home:greeting.${getDayPeriod(new Date().getHours())}`, { name: firstName })}
      </AppText>
      <AppText variant="secondary">
        {joinTexts(getUserAffiliateLabel(t, { affiliate }), t(`roles.${role}`))}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  greeting: { gap: 2, paddingHorizontal: spacing.xs },
});
