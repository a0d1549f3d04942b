// The native half of Bugsnag, with every identifier that it would give by default.

export function installBugsnag({ startedNatively }) {
  const { NativeModules } = require('react-native');
  Object.assign(global, { __turboModuleProxy: () => null, nativeCallSyncHook() {} });
  NativeModules.BugsnagReactNativeEmitter = { addListener() {}, removeListeners() {} };
  NativeModules.BugsnagReactNative = {
    configure() {
      if (!startedNatively) throw new Error('Failed to initialise the native Bugsnag client');
      return { apiKey: '0'.repeat(32), autoTrackSessions: false, user: { id: 'secret-user' } };
    },
    getPayloadInfo: () => ({
      app: { version: '0.1.0' },
      device: { id: 'secret-device', model: 'Phone' },
      deviceMetadata: { charging: true },
      appMetadata: { name: 'Scripture Study' },
      breadcrumbs: [{ message: 'GET /groups/secret-group', type: 'request' }],
      threads: [],
    }),
    leaveBreadcrumb: jest.fn(),
    dispatch: jest.fn(),
  };
  return NativeModules.BugsnagReactNative;
}
