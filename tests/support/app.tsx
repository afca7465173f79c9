import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';

import { createPhoto, seedEntries } from './journal';
import { type BillingScenario, createBillingServices } from './scenarios';
import { createTestServices } from './testServices';

/** Local noon on Sunday 10 January 2027. */
const TEST_START_TIME = new Date(2027, 0, 10, 12);

// In fake time, so a long timeout costs nothing.
configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
});

/** Lets timers, promises and renders run for `durationMs` of fake time. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real routes on `services`. */
export function mountApp(services, initialUrl = '/') {
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter('./app', { wrapper, initialUrl });
}

/** Launches the app and waits until launch maintenance has run. */
export async function renderApp(services = createTestServices(), initialUrl = '/') {
  mountApp(services, initialUrl);
  await advanceTime();
  await advanceTime(1000);
  return services;
}

/** Ends the app without notice and launches it again on the same `services`. */
export async function relaunchApp(services, initialUrl = '/') {
  screen.unmount();
  await renderApp(services, initialUrl);
}

/** Presses a control and waits for what it starts, dialog animations included. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
  await advanceTime(500);
}

export function typeNote(note) {
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

/** Chooses `photo` in the picker that `buttonName` opens, and waits for its analysis. */
export async function pickPhoto(services, photo = createPhoto(), buttonName = "Today's horizon") {
  services.picker.selections.push(photo);
  await pressButton(buttonName);
}

/** Gives a view its size, as the native layout pass does. */
export function fireLayout(element, size) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

/** Launches an empty journal and picks `photo`. */
export async function openPreview(photo = createPhoto()) {
  const services = await renderApp();
  await pickPhoto(services, photo);
  return services;
}

/** Launches a journal that holds one entry for each set of fields. */
export async function renderJournal(fieldSets, initialUrl = '/', services = createTestServices()) {
  await seedEntries(services, fieldSets);
  return renderApp(services, initialUrl);
}

/** Launches the app on Settings. */
export async function openSettings(scenario?: BillingScenario) {
  return renderApp(await createBillingServices(scenario), '/settings');
}

/** Opens the Paywall above Settings. */
export async function openPaywall(scenario?: BillingScenario) {
  const services = await openSettings(scenario);
  await pressButton('Upgrade');
  return services;
}

/** Launches the app on the detail screen of its only entry, whose id is "first". */
export function openEntry(fields = {}, services = createTestServices()) {
  return renderJournal([{ id: 'first', note: 'Windy', ...fields }], '/entry/first', services);
}
