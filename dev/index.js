/** The entry point of debug builds on a phone or simulator. */

// i18next needs Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
import {AppRegistry, DevSettings} from 'react-native';
import {createNativeDependencies} from '@core/dependencies/createNativeDependencies';
import {App} from '../App';
import {name as appName} from '../app.json';
import {ConsoleCrashReporter} from './fakes/ConsoleCrashReporter';
import {FakePushGateway} from './fakes/FakePushGateway';

const nativeDependencies = createNativeDependencies();
const {realtimeClient, storage} = nativeDependencies;
const pushGateway = new FakePushGateway(realtimeClient, storage);
const dependencies = {
  ...nativeDependencies,
  crashReporter: new ConsoleCrashReporter(),
  pushGateway,
};

DevSettings.addMenuItem('Push: client waiting', () =>
  pushGateway.emitClientWaiting(),
);
DevSettings.addMenuItem('Push: agent booking', () =>
  pushGateway.emitAgentBooking(),
);
DevSettings.addMenuItem('Push: morning summary', () =>
  pushGateway.emitMorningSummary(),
);

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
