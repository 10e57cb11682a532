// One side of a PositionChange: the officer and the term, or `emptyText` if `position` is null.
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { AppText, Avatar, Icon } from '../ui';
import { describeTerm } from './describeTerm';

export const AVATAR_SIZE = 44;

export const PositionHolder = ({ label, position, emptyText, style }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nameText = position?.personName ?? emptyText;
  const termText = position && describeTerm(t, formatters, position);

  return (
    <View
      accessible
      role="group"
      aria-label={[label, nameText, termText].filter(Boolean).join(', ')}
      style={[styles.row, style]}
    >
      {position ? (
        <Avatar name={position.personName} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.emptyAvatar}>
          <Icon name="user" size={18} color="onSurfaceMuted" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant={position ? 'bodySemiBold' : 'body'}>{nameText}</AppText>
        {termText && <AppText variant="secondary">{termText}</AppText>}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  emptyAvatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
}));
