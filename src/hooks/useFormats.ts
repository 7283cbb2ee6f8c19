import { LEGAL_TIME_ZONE } from '@siegelpost/contract';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { type Formats, getFormats } from '../i18n/formats';

/** Reading the zone is a native call, too slow to repeat for every row. */
export const DeviceTimeZoneContext = createContext<string>(LEGAL_TIME_ZONE);

export function useFormats(): Formats {
  const { i18n } = useTranslation();
  return getFormats(i18n.language, useContext(DeviceTimeZoneContext));
}
