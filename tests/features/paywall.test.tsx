import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_DELAY_MS } from '../../dev/fakeBilling';
import {
  advanceTime,
  openPaywall,
  pickPhoto,
  pressButton,
  relaunchApp,
  renderApp,
  typeNote,
} from '../support/app';
import { readStoredEntries } from '../support/journal';
import { createBillingServices, type TestServices } from '../support/scenarios';

const HEADLINE = 'Keep every horizon';
const UNAVAILABLE_TEXT = 'Store unavailable, try again';

test.each([
  [2, 'Your photos joining into one horizon'],
  [2, 'The widget with your latest horizon'],
  [0, 'Sample photos joined into one horizon'],
  [0, 'The widget with a sample horizon'],
])('with %i entries the Paywall shows "%s"', async (entryCount, name) => {
  await openPaywall({ entryCount });

  expect(screen.getByRole('img', { name })).toBeVisible();
});

describe('products', () => {
  test('the three plans show the localized prices', async () => {
    await openPaywall();

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Monthly, $1.99 / month, First 7 days free',
      'Annual, $12.99 / year, Save 45%',
      'Lifetime, $29.99, Pay once',
    ]);
  });

  test('selecting a plan shows its terms', async () => {
    await openPaywall();
    await pressButton(/^Annual/, 'radio');

    expect(screen.getByText(/^\$12\.99 a year\. Renews automatically/)).toBeVisible();
  });

  test('a former subscriber sees no trial text', async () => {
    const services = await createBillingServices({ purchased: 'monthly' });
    services.billing.expireSubscription();
    await renderApp(services, '/paywall');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  test('a subscriber cannot buy the current plan again', async () => {
    await openPaywall({ purchased: 'monthly' });

    expect(screen.getByRole('radio', { name: /^Monthly.*Current plan$/ })).toBeDisabled();
  });

  test('a lifetime owner is offered nothing', async () => {
    const cached = { plan: 'lifetime', expiresAt: null } as const;
    await renderApp(await createBillingServices({ purchased: 'lifetime', cached }), '/paywall');

    expect(screen.getByText('You have it all')).toBeVisible();
  });

  test('Try again unlocks a plan that could not be confirmed offline', async () => {
    const cached = { plan: 'monthly', expiresAt: 0 } as const;
    const { billing } = await openPaywall({ purchased: 'monthly', state: 'offline', cached });
    billing.setState('online');
    await pressButton('Try again');

    expect(screen.getByText('Monthly, active')).toBeVisible();
  });

  test('slow billing shows a spinner, then times out after 10 s', async () => {
    await openPaywall({ state: 'slow' });
    await advanceTime(9000);
    expect(screen.getByText('Loading plans…')).toBeVisible();

    await advanceTime(1000);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeVisible();
  });
});

describe('purchase', () => {
  test.each([
    [undefined, /^Lifetime/, 'Buy lifetime', 'Lifetime, active'],
    ['monthly', /^Annual/, 'Switch to annual', 'Annual, active'],
  ] as const)(
    'from plan %s, buying %s returns to Settings',
    async (purchased, planName, action, expectedStatus) => {
      await openPaywall({ purchased });
      await pressButton(planName, 'radio');
      await pressButton(action);

      expect(screen.getByText(expectedStatus)).toBeVisible();
    },
  );

  test('a subscriber who buys lifetime is told to cancel the subscription', async () => {
    await openPaywall({ purchased: 'annual' });
    await pressButton('Buy lifetime');

    expect(screen.getByText('Cancel your old plan under Manage subscription.')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['refusing', 'Purchase failed'],
    ['offline', 'Purchase failed'],
    ['pending', 'Purchase pending'],
  ] as const)('billing state %s shows "%s" and leaves the tier free', async (state, message) => {
    const { billing } = await openPaywall();
    billing.setState(state);
    await pressButton('Start free trial');
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('Close');
    expect(screen.getByText('Free')).toBeVisible();
  });

  test('buying Monthly after Annual lapsed on the open Paywall closes it', async () => {
    const { billing } = await openPaywall({ purchased: 'annual' });
    billing.expireSubscription();
    await advanceTime();
    await pressButton('Subscribe');

    expect(screen.getByText('Monthly, active')).toBeVisible();
  });

  test('after the trial starts, Settings has its end date and the plan that follows', async () => {
    await openPaywall();
    await pressButton('Start free trial');

    expect(
      screen.getByText('Your monthly plan starts when the trial ends on January 17, 2027.'),
    ).toBeVisible();
  });

  test('the payment sheet has no timeout', async () => {
    const { billing } = await openPaywall();
    billing.setState('slow');
    await pressButton('Start free trial');
    await advanceTime(12_000);
    expect(screen.getByRole('button', { name: 'Purchasing…' })).toBeDisabled();

    await advanceTime(SLOW_RESPONSE_DELAY_MS);
    expect(screen.getByText('Free trial, active')).toBeVisible();
  });

  test('the approval of a pending purchase closes the Paywall', async () => {
    const { billing } = await openPaywall({ state: 'pending' });
    await pressButton('Start free trial');
    billing.approvePending();
    await advanceTime();

    expect(screen.getByText('Free trial, active')).toBeVisible();
  });

  test('an approval does not close a legal screen above the Paywall', async () => {
    const { billing } = await openPaywall({ state: 'pending' });
    await pressButton('Start free trial');
    await pressButton('Terms of Use', 'link');
    billing.approvePending();
    await advanceTime(500);
    expect(screen.getByRole('heading', { name: 'Terms of Use' })).toBeVisible();

    await pressButton('Back');
    expect(screen.getByText('Free trial, active')).toBeVisible();
  });
});

describe('a pending purchase, after a relaunch', () => {
  const SETTINGS_NOTICE = /^Monthly purchase pending/;
  let services: TestServices;

  beforeEach(async () => {
    services = await openPaywall({ state: 'pending' });
    await pressButton('Start free trial');
    await pressButton('Done');
    await relaunchApp(services, '/settings');
  });

  test('is shown in Settings', () => {
    expect(screen.getByText(SETTINGS_NOTICE)).toBeVisible();
  });

  test('replaces the offers on the Paywall', async () => {
    await pressButton('Upgrade');

    expect(screen.getByText('Purchase pending')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('is kept offline', async () => {
    services.billing.setState('offline');
    await relaunchApp(services, '/settings');

    expect(screen.getByText(SETTINGS_NOTICE)).toBeVisible();
  });

  test.each(['approvePending', 'declinePending'])('ends with %s', async (methodName) => {
    services.billing[methodName]();
    await advanceTime();

    expect(screen.queryByText(SETTINGS_NOTICE)).toBeNull();
  });
});

describe('Restore', () => {
  test('a restored purchase closes the Paywall', async () => {
    const { billing } = await openPaywall({ purchased: 'annual', state: 'offline' });
    billing.setState('online');
    await pressButton('Restore');

    expect(screen.getByText('Annual, active')).toBeVisible();
  });

  test('without a purchase the Paywall stays open', async () => {
    await openPaywall();
    await pressButton('Restore');

    expect(screen.getByText('No purchases to restore')).toBeOnTheScreen();
    expect(screen.getByText(HEADLINE)).toBeVisible();
  });
});

test('the Privacy Policy link works offline', async () => {
  await openPaywall({ state: 'offline' });
  await pressButton('Privacy Policy', 'link');

  expect(screen.getByRole('heading', { name: 'Privacy Policy' })).toBeVisible();
});

describe("the Paywall opened by Today's horizon", () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderApp(await createBillingServices({ entryCount: 3 }));
    await pressButton("Today's horizon");
  });

  test('a purchase opens the picker', async () => {
    await pressButton('Start free trial');

    expect(services.picker.pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('Close returns to Home without the picker', async () => {
    await pressButton('Close');

    expect(screen.getByText('0 of 3 free entries left')).toBeVisible();
    expect(services.picker.pickPhoto).not.toHaveBeenCalled();
  });
});

describe('the Paywall opened by Save after the plan lapsed', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderApp(
      await createBillingServices({ purchased: 'monthly', entryCount: 3 }),
    );
    await pickPhoto(services);
    typeNote('Windy');
    services.billing.expireSubscription();
    await advanceTime();
    await pressButton('Save');
  });

  test('a purchase saves the draft', async () => {
    await pressButton('Subscribe');

    const notes = (await readStoredEntries(services)).map(({ note }) => note);
    expect(notes).toHaveLength(4);
    expect(notes).toContain('Windy');
  });

  test('Close returns to the unsaved draft', async () => {
    await pressButton('Close');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windy');
    expect(await readStoredEntries(services)).toHaveLength(3);
  });
});
