import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProvider } from '@/providers/AppProvider';
import { PRESS_GUARD_MS } from '@/stores/overlay-store';
import { startApp } from '@/stores/start-app';

import { START_MS, buildCase, getTimestampMs } from './case-builder';
import { createTestServices, storeCases } from './fakes/test-services';

// Operates the real routes on fake services and a fake clock that starts at START_MS.

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS - PRESS_GUARD_MS });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Launches the app with the disclaimer accepted, and returns its services. */
export async function launchApp({
  settings = {},
  cases = [],
  initialUrl = '/',
  ...serviceOverrides
} = {}) {
  const services = createTestServices(serviceOverrides);
  await services.storage.saveSettings({ disclaimerAcceptedAtMs: START_MS, ...settings });
  await storeCases(services.storage, cases);
  return renderApp(services, initialUrl);
}

/** Launches the app on `services` exactly as they are. */
export async function renderApp(services = createTestServices(), initialUrl = '/') {
  const stores = startApp(services);
  const wrapper = ({ children }) => (
    <AppProvider services={services} stores={stores}>
      {children}
    </AppProvider>
  );
  renderRouter('./app', { wrapper, initialUrl });
  await waitForGuards();
  return services;
}

/** Starts an adult case at START_MS from Home. */
export async function startAdultCase(options = {}) {
  const services = await launchApp(options);
  await pressButton('Adult arrest');
  return services;
}

/** Resumes a stored case, built from `entries`, at the time of its last entry. */
export async function resumeCase(entries = [], { patient, ...options } = {}) {
  jest.setSystemTime(getTimestampMs(entries.at(-1)?.[0] ?? 0));
  const services = await launchApp({ cases: [buildCase(entries, { patient })], ...options });
  await pressButton(/Resume active case/);
  return services;
}

/** Kills the app and launches it again after `closedSec`. Only storage survives. */
export async function restartApp({ storage }, closedSec = 0) {
  // `clearAllTimers` also resets the fake clock.
  const launchAtMs = Date.now() + closedSec * 1000;
  screen.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(launchAtMs);
  return renderApp(createTestServices({ storage }));
}

/** Puts the app in the background, where no timer runs, and returns after `durationSec`. */
export async function suspendApp({ appLifecycle }, durationSec) {
  await runInApp(() => appLifecycle.setForeground(false));
  jest.setSystemTime(Date.now() + durationSec * 1000);
  await runInApp(() => appLifecycle.setForeground(true));
  await advanceTime(1);
}

/** Runs `action`, which changes the app's state from outside, and lets the app react. */
export async function runInApp(action) {
  await act(async () => {
    action();
  });
}

/** Advances the clock in steps of at most 1 s, rendering after each. */
export async function advanceTime(durationSec) {
  for (let remainingMs = Math.round(durationSec * 1000); remainingMs > 0; remainingMs -= 1000) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, 1000)));
  }
}

/** Advances the clock to `elapsedSec` after START_MS. */
export async function advanceTo(elapsedSec) {
  await advanceTime((getTimestampMs(elapsedSec) - Date.now()) / 1000);
}

async function waitForGuards() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await advanceTime(PRESS_GUARD_MS / 1000);
}

/** Presses `element` without letting any time pass. */
export async function tapElement(element) {
  await runInApp(() => fireEvent.press(element));
}

/** Presses `element`, then waits 400 ms, as long as a new sheet or screen ignores presses. */
export async function pressElement(element) {
  await tapElement(element);
  await waitForGuards();
}

export const getButton = (name) => screen.getByRole('button', { name });
export const pressButton = (name) => pressElement(getButton(name));
export const pressTestId = (testId) => pressElement(screen.getByTestId(testId));
export const confirmSheet = () => pressTestId('sheet-confirm');
export const confirmDialog = () => pressTestId('dialog-confirm');
export const openTab = (name) => pressElement(screen.getByLabelText(name));

/** Selects a radio option, in the group labelled `groupLabel` if its name alone is ambiguous. */
export function selectOption(name, groupLabel) {
  const scope = groupLabel ? within(screen.getByLabelText(groupLabel)) : screen;
  return pressElement(scope.getByRole('radio', { name }));
}

export async function enterText(label, text) {
  await runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function getTextContent(node) {
  if (typeof node === 'string') return node.replaceAll('\u00a0', ' ');
  const parts = node.children.map(getTextContent).filter(Boolean);
  return parts.join(node.type === 'Text' ? '' : ' ');
}

/** Returns each timeline row as "03:10 14:03:10 Intubation", in screen order. */
export function getTimelineRows() {
  return screen.queryAllByTestId('timeline-event').map(getTextContent);
}

/** Returns the text of each timeline row without its times, in screen order. */
export function getTimelineDescriptions() {
  return getTimelineRows().map((row) => row.split(' ').slice(2).join(' '));
}

/** Opens the editor of the first timeline row that contains `text`. */
export function openEvent(text) {
  const rowIndex = getTimelineRows().findIndex((row) => row.includes(text));
  return pressElement(screen.getAllByTestId('timeline-event')[rowIndex]);
}
