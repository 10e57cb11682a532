// A tile for each feature that the user's role can use.
import { View } from 'react-native';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../navigation/routes';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { ICON_BY_KIND } from '../../utils/submissionText';
import { AppText, CountBadge, Icon, Touchable, useIsStackedLayout } from '../ui';

// `name` is both a key of ROUTES and a translation key.
const TILES = [
  { name: 'reviewQueue', icon: 'inbox' },
  { name: 'filingStatus', icon: 'bar-chart-2' },
  { name: 'members', icon: 'search' },
  { name: 'directory', icon: 'book-open' },
  { name: 'pctReports', icon: ICON_BY_KIND.pct_report, kind: 'pct_report' },
  { name: 'officerUpdates', icon: ICON_BY_KIND.officer_update, kind: 'officer_update' },
  { name: 'rates', icon: 'dollar-sign' },
  { name: 'users', icon: 'users' },
  { name: 'settings', icon: 'settings' },
];

/** A submission tile's badge counts the `attentionItems` of its kind. */
export const FeatureTiles = ({ attentionItems }) => {
  const styles = useStyles();
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const routeNames = useNavigationState(state => state.routeNames);

  return (
    <View style={styles.grid}>
      {TILES.filter(({ name }) => routeNames.includes(ROUTES[name])).map(({ name, icon, kind }) => (
        <Touchable
          key={name}
          onPress={() => navigation.navigate(ROUTES[name])}
          style={[styles.tile, isStacked && styles.rowTile]}
        >
          <Icon name={icon} size={22} color="link" />
          <View style={isStacked && styles.rowTexts}>
            <AppText variant="bodySemiBold">{t(`common:features.${name}`)}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {t(`tileHints.${name}`)}
            </AppText>
          </View>
          <View style={!isStacked && styles.badge}>
            <CountBadge count={attentionItems.filter(item => item.kind === kind).length} />
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  rowTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowTexts: { flex: 1 },
  badge: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
