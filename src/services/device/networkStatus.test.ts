import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('../../../test/mockNativeModule').requireWithNativeMock(
    '@react-native-community/netinfo',
    'RNCNetInfo',
    ['configure', 'getCurrentState', 'addListener', 'removeListeners'],
  ),
);

// iOS reports no `isInternetReachable`.
const WIFI_STATE = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
const CELLULAR_STATE = {
  type: 'cellular',
  isConnected: true,
  details: { isConnectionExpensive: true },
};
const OFFLINE_STATE = { type: 'none', isConnected: false, details: null };

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockResolvedValue(new Response(null, { status: 204 }));
const listener = jest.fn();
let removeListener: () => void;

function emitStates(...states: object[]) {
  states.forEach(state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state));
}

beforeEach(async () => {
  jest.clearAllMocks();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI_STATE);
  removeListener = createNetworkStatus().addReconnectListener(listener);
  // The library delivers the initial state asynchronously.
  await new Promise(resolve => setImmediate(resolve));
});

it('does not report the initial state', () => {
  expect(listener).not.toHaveBeenCalled();
});

it('reports each change from offline to online', () => {
  emitStates(OFFLINE_STATE, WIFI_STATE, OFFLINE_STATE, CELLULAR_STATE);
  expect(listener).toHaveBeenCalledTimes(2);
});

it('does not report a change between two networks', () => {
  emitStates(CELLULAR_STATE);
  expect(listener).not.toHaveBeenCalled();
});

it('does not call a removed listener', () => {
  removeListener();
  emitStates(OFFLINE_STATE, WIFI_STATE);
  expect(listener).not.toHaveBeenCalled();
});

it('sends no reachability probe', () => {
  emitStates(OFFLINE_STATE, WIFI_STATE);
  expect(fetchSpy).not.toHaveBeenCalled();
});
