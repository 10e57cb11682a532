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
import { AppText, Avatar, ListItem, ListSection, ValueRow } from '../ui';
import { MemberStatusLabel } from './MemberStatusLabel';

export const MemberOverview = ({ member }) => {
  const { t, i18n } = useTranslation('members');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { affiliateId, memberNumber, phone, email } = member;
  const name = getMemberName(member);

  return (
    <>
      <View style={styles.heading}>
        <Avatar name={name} size={56} />
        <View style={styles.titles}>
          <AppText variant="metric" role="heading">
            {name}
          </AppText>
          <View style={styles.subtitle}>
            <AppText selectable variant="secondary">
              {t('memberNumber', { memberNumber })}
            </AppText>
            <MemberStatusLabel status={member.status} />
          </View>
        </View>
      </View>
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
