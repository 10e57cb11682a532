// The header's back chevron.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export const BackButton = () => {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      size={26}
      color="onSurface"
      label={t('back')}
      onPress={() => navigation.goBack()}
    />
  );
};
