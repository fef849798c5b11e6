import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoNetworkMonitor } from './expoNetworkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({})),
}));

it.each([
  { initialState: false, events: [true], expectedCallCount: 1 },
  { initialState: true, events: [true, true], expectedCallCount: 0 },
  { initialState: true, events: [false], expectedCallCount: 0 },
  { initialState: true, events: [false, true, true, false, true], expectedCallCount: 2 },
])(
  'reports $expectedCallCount reconnections for reachability $initialState, then $events',
  async ({ initialState, events, expectedCallCount }) => {
    const initialRead = Promise.resolve({ isInternetReachable: initialState });
    getNetworkStateAsync.mockReturnValueOnce(initialRead);
    const listener = jest.fn();
    expoNetworkMonitor.addReconnectListener(listener);
    await initialRead;

    const [emitState] = addNetworkStateListener.mock.lastCall;
    events.forEach((isInternetReachable) => emitState({ isInternetReachable }));

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  }
);

it('removes the native subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValueOnce(subscription);
  const unsubscribe = expoNetworkMonitor.addReconnectListener(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
