import { getLocales, getTimeZone } from 'react-native-localize';

import type { Locale } from '../device/services';

export const locale: Locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone,
};
