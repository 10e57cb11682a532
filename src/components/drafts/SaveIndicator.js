// The autosave status in a form's header.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../hooks/useStore';
import { spacing } from '../../theme/tokens';
import { AppText, Icon, useIsStackedLayout } from '../ui';

const ICON_PROPS_BY_STATUS = {
  saving: { name: 'more-horizontal', color: 'onSurfaceMuted' },
  saved: { name: 'check', color: 'success' },
  failed: { name: 'alert-circle', color: 'error' },
};

export const SaveIndicator = ({ autosaver }) => {
  const { t } = useTranslation('drafts');
  const saveStatus = useStore(autosaver.store, state => state.saveStatus);
  const isStacked = useIsStackedLayout();
  if (saveStatus === 'untouched') {
    return null;
  }
  const statusText = t(`saveStatus.${saveStatus}`);
  if (isStacked) {
    return (
      <View accessible role="img" aria-label={statusText} style={styles.row}>
        <Icon {...ICON_PROPS_BY_STATUS[saveStatus]} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {saveStatus === 'saved' && <Icon {...ICON_PROPS_BY_STATUS.saved} size={14} />}
      <AppText
        variant="caption"
        color={saveStatus === 'failed' ? 'error' : 'onSurfaceMuted'}
        numberOfLines={1}
        style={styles.text}
      >
        {statusText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingRight: spacing.md,
  },
  text: { flexShrink: 1 },
});
