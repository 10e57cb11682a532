// A TextField with a button that reveals the password.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';
import { TextField } from './TextField';

export const PasswordField = fieldProps => {
  const { t } = useTranslation('ui');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          size={18}
          label={t(isRevealed ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
};
