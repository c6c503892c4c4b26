import {sourceUrl} from '../../app.json';
import {captures, kotlin} from '../android/project';

const [TASK] = captures(kotlin['wake/WakeTask'], /TASK_KEY = "(\w+)"/g);
const [COMPONENT] = captures(
  kotlin.MainActivity,
  /getMainComponentName\(\): String = "(\w+)"/g,
);

/** Runs index.js and the real adapters, between a mock engine and a mock phone. */
function start() {
  jest.resetModules();
  const engine = {
    wake: jest.fn(),
    reporter: {error: jest.fn()},
    notifier: {messageDamaged: jest.fn()},
  };
  const createEngine = jest.fn(() => engine);
  const createServices = jest.fn(() => 'services');
  const createMMKV = jest.fn(() => ({
    getString: () => undefined,
    set() {
      throw new Error('disk full');
    },
  }));
  const modules = {
    RecadoInbox: {pending: jest.fn(), remove: jest.fn()},
    RecadoNotifier: {post: jest.fn()},
    RecadoScheduler: {wakeAt: jest.fn(), cancelWake: jest.fn()},
  };
  const registered = {};
  const register = (key, provider) => (registered[key] = provider);

  jest.doMock('react-native', () => ({
    AppRegistry: {registerComponent: register, registerHeadlessTask: register},
    TurboModuleRegistry: {getEnforcing: name => modules[name]},
  }));
  jest.doMock('react-native-mmkv', () => ({createMMKV}));
  jest.doMock('@recado/lib/engine', () => ({createEngine}));

  const loaded = [];
  const lazyModules = {
    '../../App': {App: 'App'},
    '../../src/lib/services': {createServices},
    '@react-native-clipboard/clipboard': {},
    '@react-native-documents/picker': {},
    'react-native-blob-util': {},
    'react-native-device-info': {},
    'react-native-share': {},
  };
  for (const [name, exports] of Object.entries(lazyModules)) {
    jest.doMock(name, () => {
      loaded.push(name);
      return exports;
    });
  }

  const defaultHandler = jest.fn();
  global.ErrorUtils = {
    getGlobalHandler: () => defaultHandler,
    setGlobalHandler: jest.fn(),
  };

  require('../../index');
  const [[ports]] = createEngine.mock.calls;
  return {
    createMMKV,
    createServices,
    defaultHandler,
    engine,
    loaded,
    modules,
    ports,
    registered,
  };
}

test('the task that Kotlin starts lasts as long as the wake, and loads no UI', () => {
  const {engine, loaded, registered} = start();
  const wake = Promise.resolve();
  engine.wake.mockReturnValue(wake);

  expect(registered[TASK]()({})).toBe(wake);
  expect(loaded).toEqual([]);
});

test('every activity gets the same services, built on the one engine', () => {
  const {createServices, engine, registered} = start();

  const Root = registered[COMPONENT]();

  expect(registered[COMPONENT]()).toBe(Root);
  expect(Root()).toMatchObject({type: 'App', props: {services: 'services'}});
  expect(createServices.mock.calls).toEqual([
    [engine, expect.objectContaining({sourceUrl})],
  ]);
});

test('an uncaught error is recorded before it ends the process', () => {
  const {defaultHandler, engine} = start();
  const [[handler]] = ErrorUtils.setGlobalHandler.mock.calls;
  const error = new Error('uncaught');
  defaultHandler.mockImplementation(() => {
    throw new Error('process ended');
  });

  expect(() => handler(error, true)).toThrow('process ended');
  expect(engine.reporter.error).toHaveBeenCalledWith(error);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('a damaged inbox file is recorded and notified', async () => {
  const {engine, modules, ports} = start();
  modules.RecadoInbox.pending.mockResolvedValue([{id: 'a', json: ''}]);

  await ports.smsFeed.pending();

  expect(engine.reporter.error).toHaveBeenCalledTimes(1);
  expect(engine.notifier.messageDamaged).toHaveBeenCalledTimes(1);
});

test('each storage area is a file of its own that survives a bad checksum', () => {
  const {createMMKV} = start();

  expect(createMMKV.mock.calls.flat()).toEqual(
    ['diagnostics', 'setup', 'activity'].map(id => ({
      id,
      recoveryStrategy: 'recover-on-error',
    })),
  );
});

test('storage gives null for an absent key, and throws on a failed write', () => {
  const {setup} = start().ports.storage;

  expect(setup.get('rules')).toBeNull();
  expect(() => setup.set('rules', '[]')).toThrow('disk full');
});

test('a deadline sets the alarm, and none cancels it', () => {
  const {modules, ports} = start();

  ports.scheduler.wakeAt(0);
  ports.scheduler.wakeAt(null);

  expect(modules.RecadoScheduler.wakeAt.mock.calls).toEqual([[0]]);
  expect(modules.RecadoScheduler.cancelWake).toHaveBeenCalledTimes(1);
});

test('a notification is tagged with its id, in the channel of its kind', () => {
  const {modules, ports} = start();

  ports.push.post({
    id: 'a',
    kind: 'sent',
    channelName: 'Sent',
    title: 'Title',
    text: 'Text',
  });

  expect(modules.RecadoNotifier.post).toHaveBeenCalledWith(
    'a',
    'sent',
    'Sent',
    'Title',
    'Text',
  );
});
