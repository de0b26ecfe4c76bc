// i18next needs Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {startCrashlytics} from '@core/crashReporter/startCrashlytics';
import {createNativeDependencies} from '@core/dependencies/createNativeDependencies';
import {App} from './App';
import {name as appName} from './app.json';

const dependencies = {
  crashReporter: startCrashlytics(),
  ...createNativeDependencies(),
};

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
