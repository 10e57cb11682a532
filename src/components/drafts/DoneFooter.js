// Leaves a draft's status screen.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, StickyFooter } from '../ui';

export const DoneFooter = () => {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  return (
    <StickyFooter>
      <Button label={t('done')} onPress={() => navigation.goBack()} />
    </StickyFooter>
  );
};
