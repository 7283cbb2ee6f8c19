import { useTranslation } from 'react-i18next';

import { type Formats, getFormats } from '../i18n/formats';
import { useServices } from './useServices';

export function useFormats(): Formats {
  const { i18n } = useTranslation();
  const { locale } = useServices();
  return getFormats(i18n.language, locale.getTimeZone());
}
