// Shows the app's language and opens the sheet that changes it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../server/contract/enums';
import { getDeviceLanguage } from '../../config/i18n';
import { languageChoiceStore, setLanguageChoice } from '../../config/languageChoice';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useStore } from '../../hooks/useStore';
import { showToast } from '../../utils/showToast';
import { ListItem, OptionSheet } from '../ui';

// The names are not translated, so that users can find their language from any other.
const NAME_BY_LANGUAGE = { en: 'English', es: 'Español', fr: 'Français' };

export const LanguageRow = () => {
  const { t, i18n } = useTranslation('settings');
  const { keyValueStore } = useDeviceAdapters();
  const { choice } = useStore(languageChoiceStore);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const options = [
    {
      value: null,
      label: t('language.device'),
      description: NAME_BY_LANGUAGE[getDeviceLanguage()],
    },
    ...LANGUAGES.map(value => ({ value, label: NAME_BY_LANGUAGE[value] })),
  ];

  const selectLanguage = value =>
    setLanguageChoice(keyValueStore, value).catch(() =>
      showToast(i18n.t('settings:language.saveFailed'), 'error'),
    );

  return (
    <>
      <ListItem
        icon="globe"
        title={t('language.title')}
        subtitle={NAME_BY_LANGUAGE[i18n.language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('language.title')}
          options={options}
          value={choice}
          onChange={selectLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
