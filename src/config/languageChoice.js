// The language that the user chose on this device. A null `choice` follows the device's language.
import { LANGUAGES } from '../../server/contract/enums';
import { readJson, STORAGE_KEYS, writeJson } from '../services/storage';
import { createStore } from '../utils/createStore';
import { getDeviceLanguage, i18n } from './i18n';

export const languageChoiceStore = createStore({ choice: null });

async function applyLanguageChoice(choice) {
  languageChoiceStore.updateState({ choice });
  await i18n.changeLanguage(choice ?? getDeviceLanguage());
}

/** Reads the device's language again: when it changes, Android remounts App in the same runtime. */
export async function restoreLanguageChoice(keyValueStore) {
  const storedChoice = await readJson(keyValueStore, STORAGE_KEYS.language);
  await applyLanguageChoice(LANGUAGES.includes(storedChoice) ? storedChoice : null);
}

/** If the write fails, `choice` applies until the app closes and the promise rejects. */
export async function setLanguageChoice(keyValueStore, choice) {
  await applyLanguageChoice(choice);
  await writeJson(keyValueStore, STORAGE_KEYS.language, choice);
}
