// The entry point of debug builds: the phone's real services, the fake push and the test logins.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { createFakePushService } from './fakePushService';
import { PushBanner } from './PushBanner';
import { TestLogins } from './TestLogins';

/** `npm run dev` writes the file. Metro treats a `require` inside `try` as optional. */
function readApiBaseUrl() {
  try {
    return require('./server.local.json').apiUrl;
  } catch {
    return 'http://localhost:8000';
  }
}

const apiBaseUrl = readApiBaseUrl();
const services = {
  ...createNativeServices(apiBaseUrl),
  pushService: createFakePushService(apiBaseUrl),
  SignInFooter: TestLogins,
};

function Root() {
  return (
    <>
      <App services={services} />
      <PushBanner pushService={services.pushService} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
