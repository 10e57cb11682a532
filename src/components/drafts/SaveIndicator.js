// The autosave status in a form's header.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../hooks/useStore';
import { spacing } from '../../theme/tokens';
import { AppText, Icon } from '../ui';

export const SaveIndicator = ({ autosaver }) => {
  const { t } = useTranslation('drafts');
  const saveStatus = useStore(autosaver.store, state => state.saveStatus);
  if (saveStatus === 'untouched') {
    return null;
  }
  return (
    <View style={styles.row}>
      {saveStatus === 'saved' && <Icon name="check" size={14} color="success" />}
      <AppText
        variant="caption"
        color={saveStatus === 'failed' ? 'error' : 'onSurfaceMuted'}
        numberOfLines={1}
        style={styles.text}
      >
        {t(`saveStatus.${saveStatus}`)}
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
