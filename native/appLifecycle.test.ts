import {AppState} from 'react-native';
import {appLifecycle} from './appLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isInForeground in the %s state is %s', (state, expected) => {
  AppState.currentState = state;

  expect(appLifecycle.isInForeground()).toBe(expected);
});

test('onChange reports every state change, also between foreground states', () => {
  const listener = jest.fn();
  appLifecycle.onChange(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState('inactive');
  emitState('active');
  emitState('background');

  expect(listener.mock.calls).toEqual([[true], [true], [false]]);
});

test('unsubscribing removes the AppState listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});

  appLifecycle.onChange(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
