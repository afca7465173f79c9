import { fireEvent, screen } from '@testing-library/react-native';
import { TimePicker } from 'react-native-paper-dates';

import { createMemoryNotifications } from '../../dev/standIns/memoryNotifications';
import { pickPhoto, pressButton, relaunchApp, renderApp, renderJournal } from '../support/app';
import { createTestServices } from '../support/testServices';

function listScheduledTimes(services) {
  return services.notifications.scheduled.map(({ localDateTime }) => localDateTime);
}

/** It is noon on 10 January 2027. */
async function enableReminder(fieldSets = [], services = createTestServices()) {
  await renderJournal(fieldSets, '/settings', services);
  await pressButton('Daily reminder', 'switch');
  return services;
}

async function chooseTime(hours, minutes) {
  await pressButton(/^Reminder time/);
  fireEvent(screen.UNSAFE_getByType(TimePicker.type), 'change', { hours, minutes });
  await pressButton('Set time');
}

test('the reminder is off on a new install', async () => {
  const services = await renderApp(undefined, '/settings');

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(listScheduledTimes(services)).toEqual([]);
});

test('the permission is not requested until the reminder is turned on', async () => {
  const services = createTestServices();
  const requestPermission = jest.spyOn(services.notifications, 'requestPermission');
  await renderApp(services, '/settings');
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton('Daily reminder', 'switch');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('turning it on schedules today and the following days', async () => {
  const services = await enableReminder();

  expect(listScheduledTimes(services).slice(0, 2)).toEqual([
    '2027-01-10T18:00',
    '2027-01-11T18:00',
  ]);
});

test('60 days are scheduled, which is within the 64 that iOS keeps', async () => {
  const services = await enableReminder();

  expect(listScheduledTimes(services)).toHaveLength(60);
});

test('a reminder fires at the local time', async () => {
  const services = await enableReminder();

  expect(services.notifications.scheduled[0].timestamp).toBe(new Date(2027, 0, 10, 18).getTime());
});

test('a time that has passed today starts tomorrow', async () => {
  const services = await enableReminder();

  await chooseTime(7, 30);

  expect(listScheduledTimes(services)[0]).toBe('2027-01-11T07:30');
});

test("the picker's hour 24 is midnight", async () => {
  const services = await enableReminder();

  await chooseTime(24, 15);

  expect(listScheduledTimes(services)[0]).toBe('2027-01-11T00:15');
});

test("saving today's horizon cancels today's reminder", async () => {
  const services = await enableReminder();
  await pressButton('Back');

  await pickPhoto(services);
  await pressButton('Save');

  expect(listScheduledTimes(services)[0]).toBe('2027-01-11T18:00');
});

test("an entry for yesterday leaves today's reminder", async () => {
  const services = await enableReminder([{ entryDate: '2027-01-09' }]);

  expect(listScheduledTimes(services)[0]).toBe('2027-01-10T18:00');
});

test('turning it off cancels every reminder', async () => {
  const services = await enableReminder();
  expect(listScheduledTimes(services)).not.toEqual([]);

  await pressButton('Daily reminder', 'switch');

  expect(listScheduledTimes(services)).toEqual([]);
});

test('a later launch schedules from that day, at the chosen time', async () => {
  const services = await enableReminder();
  await chooseTime(21, 5);
  jest.setSystemTime(new Date(2027, 5, 1, 12));

  await relaunchApp(services);

  expect(listScheduledTimes(services)[0]).toBe('2027-06-01T21:05');
});

test('hour 24 from the keyboard reaches the dial as midnight', async () => {
  await enableReminder();
  await pressButton(/^Reminder time/);
  await pressButton('Type the time');
  fireEvent(screen.UNSAFE_getByType(TimePicker.type), 'change', { hours: 24, minutes: 0 });

  await pressButton('Use the dial');

  expect(screen.UNSAFE_getByType(TimePicker.type).props.hours).toBe(0);
});

describe('a denied permission', () => {
  const createDeniedServices = () =>
    createTestServices({ notifications: createMemoryNotifications(() => false) });

  test('leaves the reminder off', async () => {
    await enableReminder([], createDeniedServices());

    await pressButton('Not now');

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });

  test('is explained, with a way to the system settings', async () => {
    const services = await enableReminder([], createDeniedServices());

    await pressButton('Open Settings');

    expect(services.device.openSystemSettings).toHaveBeenCalled();
  });
});

test('Settings shows a permission that was revoked after the reminder was turned on', async () => {
  const services = await enableReminder();
  services.notifications.hasPermission = async () => false;

  await relaunchApp(services, '/settings');

  expect(screen.getByText('Notifications are off for Evenline')).toBeVisible();
});
