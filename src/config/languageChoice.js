// The language that the user chose on this device. A null `choice` follows the device's language.
import { LANGUAGES } from '../../server/contract/enums';
import { readJson, STORAGE_KEYS, writeJson } from '../services/storage';
import { createStore } from '../utils/createStore';
import { getDeviceLanguage, i18n } from './i18n';

export const languageChoiceStore = createStore({ choice: null });

export async function restoreLanguageChoice(keyValueStore) {
  const storedChoice = await readJson(keyValueStore, STORAGE_KEYS.language);
  const choice = LANGUAGES.includes(storedChoice) ? storedChoice : null;
  languageChoiceStore.updateState({ choice });
  if (choice) {
    await i18n.changeLanguage(choice);
  }
}

/** If the write fails, `choice` applies until the app closes and the promise rejects. */
export async function setLanguageChoice(keyValueStore, choice) {
  languageChoiceStore.updateState({ choice });
  await i18n.changeLanguage(choice ?? getDeviceLanguage());
  await writeJson(keyValueStore, STORAGE_KEYS.language, choice);
}
