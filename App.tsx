import './global.css';

import { memoize } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Services } from './src/device/services';
import { ServicesContext } from './src/hooks/useServices';
import { createI18n } from './src/i18n/createI18n';
import { createStore } from './src/reducers/store';
import { Root } from './src/routes/Root';

// Android remounts App when it recreates the activity. A second core would
// compete with the first for the same rows.
const getStore = memoize(createStore);

export function App({ services }: { services: Services }): ReactNode {
  const [i18n] = useState(() => createI18n(services.locale.getLanguageTags()));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={getStore(services)}>
            <I18nextProvider i18n={i18n}>
              <Root />
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
