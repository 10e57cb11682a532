// Takes the place of the outgoing officer's picker, and says why there is nobody to pick.
import { View } from 'react-native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../hooks/useDirectory';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { FieldContainer, useFormField } from '../forms';
import { RetryAlert } from '../query/RetryAlert';
import { AppText, InlineAlert } from '../ui';

export const EmptyOutgoingOfficerField = () => {
  const styles = useStyles();
  const { t } = useTranslation('officerUpdates');
  const field = useFormField('positionId');
  const [affiliateId, title] = useWatch({ name: ['affiliateId', 'title'] });
  const { data: directory, error, refetch } = useDirectory();

  const renderPlaceholder = text => (
    <View style={styles.placeholder}>
      <AppText color="onSurfaceVariant">{text}</AppText>
    </View>
  );

  const renderReason = () => {
    if (!directory && error) {
      return <RetryAlert title={t('outgoing.loadFailed')} error={error} onRetry={refetch} />;
    }
    if (!directory) {
      return renderPlaceholder(t('outgoing.loading'));
    }
    if (!affiliateId || !title.trim()) {
      return renderPlaceholder(t(affiliateId ? 'outgoing.needsTitle' : 'outgoing.needsAffiliate'));
    }
    return <InlineAlert tone="info" message={t('outgoing.vacantTitle')} />;
  };

  return (
    <FieldContainer field={field} label={t('outgoing.label')}>
      {renderReason()}
    </FieldContainer>
  );
};

const useStyles = createStyleHook(colors => ({
  placeholder: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
