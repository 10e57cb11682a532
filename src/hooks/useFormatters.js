import { useTranslation } from 'react-i18next';
import { getFormatters } from '../../server/contract/formatters';

/** Returns the amount and date formatters of the current language. */
export function useFormatters() {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language);
}
