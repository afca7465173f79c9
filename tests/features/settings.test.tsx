import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { advanceTime, openSettings, pressButton } from '../support/app';
import { listAllFiles, readStoredEntries } from '../support/journal';

test('a lifetime owner has no Upgrade row', async () => {
  await openSettings({ purchased: 'lifetime' });

  expect(screen.getByText('Lifetime, active')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

describe('Restore purchases', () => {
  test.each([
    [{ purchased: 'annual' }, 'Purchases restored'],
    [{}, 'No purchases to restore'],
    [{ state: 'cancelled' }, 'Restore cancelled'],
    [{ state: 'offline' }, 'Store unavailable, try again'],
  ] as const)('the billing scenario %j shows "%s"', async (scenario, expectedMessage) => {
    await openSettings(scenario);
    await pressButton('Restore purchases');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('its message is hidden on leaving Settings', async () => {
    await openSettings({});
    await pressButton('Restore purchases');

    await pressButton('Back');
    await advanceTime(500);

    expect(screen.queryByText('No purchases to restore')).toBeNull();
  });

  test('a failure keeps the current plan', async () => {
    const { billing } = await openSettings({ purchased: 'annual' });
    billing.setState('offline');
    await pressButton('Restore purchases');

    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
    expect(screen.getByText('Annual, active')).toBeVisible();
  });

  test('two presses before the next render send one request', async () => {
    const { billing } = await openSettings();
    const restore = jest.spyOn(billing, 'restore');
    const row = screen.getByRole('button', { name: 'Restore purchases' });
    act(() => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await advanceTime(500);

    expect(restore).toHaveBeenCalledTimes(1);
  });
});

describe('Manage subscription', () => {
  test('a cancellation on the system page shows afterwards', async () => {
    const { billing } = await openSettings({ purchased: 'monthly' });
    const [purchase] = await billing.getActiveEntitlements();
    jest.spyOn(billing, 'openManageSubscriptions').mockImplementation(async () => {
      jest
        .spyOn(billing, 'getActiveEntitlements')
        .mockResolvedValue([{ ...purchase, willRenew: false }]);
    });
    await pressButton('Manage subscription');

    expect(screen.getByText(/^Won't renew/)).toBeVisible();
  });

  test('a failure shows a message', async () => {
    await openSettings({ state: 'offline' });
    await pressButton('Manage subscription');

    expect(screen.getByText("Your subscriptions couldn't be opened")).toBeOnTheScreen();
  });
});

describe('Contact support', () => {
  test('the draft has the app version, OS version, device model and plan', async () => {
    const { mail } = await openSettings({ purchased: 'monthly' });
    await pressButton('Contact support');

    expect(mail.drafts).toEqual([
      {
        recipient: 'support@evenline.example',
        subject: 'Evenline support',
        body: '\n\nApp version: 1.0.0\nSystem: TestOS 27.1\nDevice: Test Phone\nPlan: Monthly, active',
      },
    ]);
  });

  test('the draft ends with an error that the user saw', async () => {
    const { mail } = await openSettings({ state: 'offline' });
    await pressButton('Manage subscription');
    await pressButton('Contact support');

    expect(mail.drafts[0].body).toMatch(
      /Recent errors[^]*openManageSubscriptions: OfflineError: .*\n {2}at /,
    );
  });

  test('an unreadable error log does not block the draft', async () => {
    const { logger, mail } = await openSettings();
    jest.spyOn(logger, 'readLines').mockRejectedValue(new Error('EIO'));
    await pressButton('Contact support');

    expect(mail.drafts).toHaveLength(1);
  });

  test('without a mail app the address and details can be copied', async () => {
    const { mail } = await openSettings();
    mail.setHasMailApp(false);
    await pressButton('Contact support');

    expect(screen.getByText('support@evenline.example')).toHaveProp('selectable', true);
    expect(screen.getByText(/^App version: 1\.0\.0/)).toHaveProp('selectable', true);
  });
});

describe('Delete all entries', () => {
  test('two confirmations delete every row and file', async () => {
    const services = await openSettings({ entryCount: 2 });
    await pressButton('Delete all entries');
    await pressButton('Continue');
    await pressButton('Delete all');

    expect(await readStoredEntries(services)).toEqual([]);
    expect(listAllFiles(services)).toEqual([]);
  });

  test.each([[['Cancel']], [['Continue', 'Keep entries']]])(
    '%j deletes nothing',
    async (buttonNames) => {
      const services = await openSettings({ entryCount: 2 });
      await pressButton('Delete all entries');
      for (const buttonName of buttonNames) await pressButton(buttonName);

      expect(await readStoredEntries(services)).toHaveLength(2);
    },
  );

  test('a database failure shows a message and keeps the files', async () => {
    const services = await openSettings({ entryCount: 2 });
    services.database.sqlite.exec('PRAGMA query_only = ON');
    await pressButton('Delete all entries');
    await pressButton('Continue');
    await pressButton('Delete all');

    expect(screen.getByText("Your entries couldn't be deleted")).toBeOnTheScreen();
    expect(listAllFiles(services)).toHaveLength(4);
  });

  test('the row is disabled for an empty journal', async () => {
    await openSettings();

    expect(screen.getByRole('button', { name: 'Delete all entries' })).toBeDisabled();
  });
});

test('the Terms of Use open offline', async () => {
  await openSettings({ state: 'offline' });
  await pressButton('Terms of Use');

  expect(screen.getByRole('heading', { name: 'Subscriptions' })).toBeVisible();
});

test('Settings shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('Evenline 1.0.0')).toBeVisible();
});

test('a dialog hides the screen behind it from screen readers', async () => {
  await openSettings({ entryCount: 1 });
  const row = screen.getByRole('button', { name: 'Restore purchases' });
  await pressButton('Delete all entries');

  expect(isHiddenFromAccessibility(row)).toBe(true);
});

test('a tap dismisses a flash message', async () => {
  await openSettings();
  await pressButton('Restore purchases');
  await userEvent.press(screen.getByText('No purchases to restore'));
  await advanceTime(500);

  expect(screen.queryByText('No purchases to restore')).toBeNull();
});
