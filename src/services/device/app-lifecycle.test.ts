import { AppState } from 'react-native';
import { createAppLifecycle } from './app-lifecycle';

const appLifecycle = createAppLifecycle();
const stateListeners = new Set();

function changeAppState(state) {
  AppState.currentState = state;
  stateListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  stateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('in the state %s, isInForeground returns %s', (state, expectedResult) => {
  changeAppState(state);

  expect(appLifecycle.isInForeground()).toBe(expectedResult);
});

test('reports leaving and returning once each when the state passes through inactive', () => {
  const listener = jest.fn();
  appLifecycle.subscribeToForeground(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(changeAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('subscribeToForeground returns a function that unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribeToForeground(listener);

  unsubscribe();
  changeAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
