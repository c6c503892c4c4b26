import {AppRegistry} from 'react-native';

import {createEngine} from '@recado/lib/engine';
import {createEnginePorts} from '@recado/native/enginePorts';

import {name, sourceUrl} from './app.json';

const engine = createEngine(
  createEnginePorts(error => {
    engine.reporter.error(error);
    engine.notifier.messageDamaged();
  }),
);

const handleError = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  engine.reporter.error(error);
  handleError(error, isFatal);
});

/** Most starts are for a text in the background, and need none of this. */
function loadRoot() {
  const {createServices} = require('@recado/lib/services');
  const {createScreenPorts} = require('@recado/native/screenPorts');
  const {App} = require('./App');

  const services = createServices(engine, createScreenPorts(sourceUrl));
  return function Root() {
    return <App services={services} />;
  };
}

// React Native asks again for each new activity, and they share the services.
let root;
AppRegistry.registerComponent(name, () => (root ??= loadRoot()));

AppRegistry.registerHeadlessTask('wake', () => () => engine.wake());
