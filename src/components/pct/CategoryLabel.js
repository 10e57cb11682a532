// A category's name and rate. It is memoized because its row renders on every keystroke.
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui';

const MIN_WIDTH = 100;

export const CategoryLabel = memo(({ category, rateCents }) => {
  const { t } = useTranslation('pct');
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.container, { flexBasis: MIN_WIDTH * fontScale }]}>
      <AppText variant="bodyMedium">{t(`common:categories.${category}`)}</AppText>
      <AppText variant="secondary">
        {rateCents === null ? t('noRate') : t('rateEach', { amount: formatMoney(rateCents) })}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  // The line total then grows only after it has wrapped to another line.
  container: { flexGrow: 1000 },
});
