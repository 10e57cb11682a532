// Who holds a position before and after an officer update.
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { hasIncomingOfficer } from '../../../server/contract/officerUpdates';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { Card, Icon, useIsWideDetailPane } from '../ui';
import { AVATAR_SIZE, PositionHolder } from './PositionHolder';

export const PositionChange = ({ update }) => {
  const styles = useStyles();
  const { t } = useTranslation('officerUpdates');
  const isWide = useIsWideDetailPane();
  const { changeType, position, personName, effectiveDate } = update;
  const newPosition = hasIncomingOfficer(changeType)
    ? { personName, startDate: effectiveDate }
    : null;

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <PositionHolder
        label={t('change.before')}
        position={position}
        emptyText={t('change.noOutgoing')}
        style={isWide && styles.column}
      />
      <View style={styles.separator}>
        <View style={styles.arrow}>
          <Icon name={isWide ? 'arrow-right' : 'arrow-down'} size={18} color="onSurfaceMuted" />
        </View>
        {!isWide && <View style={styles.line} />}
      </View>
      <PositionHolder
        label={t('change.after')}
        position={newPosition}
        emptyText={t('change.noIncoming')}
        style={isWide && styles.column}
      />
    </Card>
  );
};

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.xs, padding: spacing.lg },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  column: { flex: 1 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  arrow: { alignItems: 'center', width: AVATAR_SIZE },
  line: { flex: 1, height: 1, marginRight: -spacing.lg, backgroundColor: colors.outlineVariant },
}));
