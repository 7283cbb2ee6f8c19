// First, because other modules look for the global `crypto` as they load.
import './src/native/installCrypto';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name } from './app.json';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => NativeApp);
