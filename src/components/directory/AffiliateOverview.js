// The top of an affiliate's detail: its name, office contacts and parent council.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { ContactRow } from '../contact/ContactRow';
import { AppText, ListItem, ListSection } from '../ui';
import { LastUpdatedLabel } from './LastUpdatedLabel';

export const AffiliateOverview = ({ affiliate, parentCouncil, updatedAt, onSelectAffiliate }) => {
  const { t } = useTranslation('directory');
  const [streetLine, ...otherAddressLines] = affiliate.address.split(/[\r\n]+/);
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="display" role="heading">
          {getAffiliateLabel(t, affiliate)}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.name}>
          {affiliate.name}
        </AppText>
        <LastUpdatedLabel timestamp={updatedAt} />
      </View>
      <ListSection>
        <ListItem
          accessible
          icon="map-pin"
          title={streetLine}
          subtitle={otherAddressLines.join('\n')}
        />
        {affiliate.phone && <ContactRow method="phone" value={affiliate.phone} />}
        {affiliate.email && <ContactRow method="email" value={affiliate.email} />}
        {parentCouncil && (
          <ListItem
            icon="git-merge"
            title={parentCouncil.name}
            subtitle={t('parentCouncil')}
            onPress={() => onSelectAffiliate({ affiliateId: parentCouncil.id })}
          />
        )}
      </ListSection>
      {affiliate.officers.length === 0 && (
        <ListSection title={t('officers.title')}>
          <ListItem title={t('officers.empty.title')} subtitle={t('officers.empty.message')} />
        </ListSection>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  name: { marginBottom: spacing.sm },
});
