/** The entry point of debug builds on a phone or simulator. */

// i18next needs Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {createNativeDependencies} from '@core/dependencies/createNativeDependencies';
import {App} from '../App';
import {name as appName} from '../app.json';
import {ConsoleCrashReporter} from './fakes/ConsoleCrashReporter';

const dependencies = {
  crashReporter: new ConsoleCrashReporter(),
  ...createNativeDependencies(),
};

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
