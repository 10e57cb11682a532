// The per-capita rate schedule, which an administrator extends and corrects.
import { useTranslation } from 'react-i18next';
import { RateList } from '../../components/rates/RateList';
import { Button, ScreenContainer, StickyFooter } from '../../components/ui';
import { useRateSchedule } from '../../hooks/useRateSchedule';
import { ROUTES } from '../../navigation/routes';

export const RatesScreen = ({ navigation }) => {
  const { t } = useTranslation('rates');
  const query = useRateSchedule();

  return (
    <ScreenContainer title={t('common:features.rates')}>
      <RateList query={query} />
      {query.data && (
        <StickyFooter>
          <Button
            label={t(query.data.items.length === 0 ? 'setRates' : 'scheduleRates')}
            icon="plus"
            onPress={() => navigation.navigate(ROUTES.rateForm)}
          />
        </StickyFooter>
      )}
    </ScreenContainer>
  );
};
