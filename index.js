// Installs crypto.getRandomValues, so it precedes every other import.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { readApiBaseUrl } from './src/services/native/buildSettings';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices(readApiBaseUrl());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
