// Must be first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/platform/createNativeServices';

import { name as appName } from './app.json';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
