// A category's name and rate. It is memoized because its row renders on every keystroke.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui';

export const CategoryLabel = memo(({ category, rateCents }) => {
  const { t } = useTranslation('pct');
  const { formatMoney } = useFormatters();
  return (
    <View style={styles.container}>
      <AppText variant="bodyMedium">{t(`common:categories.${category}`)}</AppText>
      <AppText variant="secondary">
        {rateCents === null ? t('noRate') : t('rateEach', { amount: formatMoney(rateCents) })}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, minWidth: 112 },
});
