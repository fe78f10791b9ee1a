import { addEventListener } from '@react-native-community/netinfo';

import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';

function createObservedMonitor() {
  const monitor = createNetInfoNetworkMonitor();
  const [emitState] = jest.mocked(addEventListener).mock.lastCall;
  const listener = jest.fn();
  const removeListener = monitor.addListener(listener);
  return { monitor, emitState, listener, removeListener };
}

describe('createNetInfoNetworkMonitor', () => {
  it('assumes a connection before the first report', () => {
    expect(createNetInfoNetworkMonitor().isConnected()).toBe(true);
  });

  it.each([
    [{ isConnected: false, isInternetReachable: false }, false],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
  ])('maps the state %j to isConnected=%s', (state, expected) => {
    const { monitor, emitState } = createObservedMonitor();

    emitState(state);

    expect(monitor.isConnected()).toBe(expected);
  });

  it('calls a listener once for each change', () => {
    const { emitState, listener } = createObservedMonitor();

    [true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('does not call a removed listener', () => {
    const { emitState, listener, removeListener } = createObservedMonitor();

    removeListener();
    emitState({ isConnected: false });

    expect(listener).not.toHaveBeenCalled();
  });
});
