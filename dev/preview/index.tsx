/** The entry point of the browser preview. */

import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name as appName} from '../../app.json';
import {createPreviewDependencies} from './createPreviewDependencies';

/** Defined by page.html. */
declare const API_URL: string;

createPreviewDependencies(API_URL).then(dependencies => {
  function Root() {
    return <App dependencies={dependencies} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
});
