// The steps from an empty database to officers who can file, with the button for the next one.
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { AppText, Button, Icon } from '../ui';
import { TaskCard } from './TaskCard';

const ROUTE_BY_STEP = {
  affiliates: { name: ROUTES.affiliateForm },
  rates: { name: ROUTES.rateForm },
  officers: { name: ROUTES.userForm, params: { role: 'officer' } },
};

const StepIcon = ({ isDone, isNext }) => {
  if (isDone) {
    return <Icon name="check-circle" color="success" />;
  }
  return isNext ? (
    <Icon name="arrow-right-circle" color="link" />
  ) : (
    <Icon name="circle" color="outline" />
  );
};

/** Each of `steps` is `{ name, isDone }`, and at least one is not done. */
export const SetupCard = ({ steps, monthWithoutRates }) => {
  const { t } = useTranslation('home', { keyPrefix: 'overview.setup' });
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const nextStep = steps.find(step => !step.isDone);
  const nextRoute = ROUTE_BY_STEP[nextStep.name];
  const doneCount = steps.filter(step => step.isDone).length;

  const renderStep = ({ name, isDone }) => {
    const isNext = name === nextStep.name;
    return (
      <View key={name} accessible style={styles.step}>
        <StepIcon isDone={isDone} isNext={isNext} />
        <View style={styles.texts}>
          <AppText
            variant={isNext ? 'bodySemiBold' : 'body'}
            color={isNext ? 'onSurface' : 'onSurfaceVariant'}
          >
            {t(`${name}.title`)}
          </AppText>
          {isNext && (
            <AppText variant="secondary">
              {t(`${name}.hint`, { month: monthWithoutRates && formatMonth(monthWithoutRates) })}
            </AppText>
          )}
        </View>
        {isDone && (
          <AppText variant="secondaryMedium" color="success">
            {t('done')}
          </AppText>
        )}
      </View>
    );
  };

  return (
    <TaskCard title={t('title')} subtitle={t('progress', { doneCount, stepCount: steps.length })}>
      {steps.map(renderStep)}
      <Button
        label={t(`${nextStep.name}.action`)}
        onPress={() => navigation.navigate(nextRoute.name, nextRoute.params)}
      />
    </TaskCard>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
