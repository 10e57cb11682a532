// An administrator schedules per-capita rates.
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/query/QueryView';
import { RateForm } from '../../components/rates/RateForm';
import { ScreenContainer, SkeletonForm } from '../../components/ui';
import { useRateCoverage } from '../../hooks/useRateSchedule';
import { goBackIfFocused } from '../../navigation/screenActions';

export const RateFormScreen = ({ navigation }) => {
  const { t } = useTranslation('rates');
  const query = useRateCoverage();
  const closeScreen = () => goBackIfFocused(navigation);

  return (
    <ScreenContainer title={t('form.title')}>
      <QueryView query={query} skeleton={<SkeletonForm />}>
        {({ rates, monthWithoutRates }) => (
          <RateForm rates={rates} monthWithoutRates={monthWithoutRates} onSaved={closeScreen} />
        )}
      </QueryView>
    </ScreenContainer>
  );
};
