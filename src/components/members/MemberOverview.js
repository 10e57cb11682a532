// The top of a member's detail: name, status, contacts and membership.
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { formatPaidThrough, getMemberName } from '../../utils/memberText';
import { ContactRow } from '../contact/ContactRow';
import { AppText, ListItem, ListSection, PersonHeading, ValueRow } from '../ui';
import { MemberStatusLabel } from './MemberStatusLabel';

export const MemberOverview = ({ member }) => {
  const { t, i18n } = useTranslation('members');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { affiliateId, memberNumber, phone, email } = member;

  return (
    <>
      <PersonHeading name={getMemberName(member)}>
        <View style={styles.subtitle}>
          <AppText selectable variant="secondary">
            {t('memberNumber', { memberNumber })}
          </AppText>
          <MemberStatusLabel status={member.status} />
        </View>
      </PersonHeading>
      <ListSection title={t('detail.contact')}>
        {phone && <ContactRow method="phone" value={phone} />}
        {email && <ContactRow method="email" value={email} />}
        {!phone && !email && <ListItem title={t('detail.noContact')} titleColor="onSurfaceMuted" />}
      </ListSection>
      <ListSection title={t('detail.membership')}>
        <ValueRow label={t('paidThrough')} value={formatPaidThrough(i18n, member.paidThrough)} />
        <ValueRow label={t('detail.classification')} value={member.classification} />
        <ValueRow label={t('detail.initiated')} value={formatDate(member.initiationDate)} />
        <ValueRow
          label={t('common:affiliate')}
          value={getAffiliateLabel(t, member.affiliate)}
          onPress={() => navigation.navigate(ROUTES.affiliateDetail, { affiliateId })}
        />
      </ListSection>
    </>
  );
};

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
