import { screen } from '@testing-library/react-native';

import { advanceTime, pickPhoto, pressButton, renderApp, typeNote } from '../support/app';
import { createBillingServices, type TestServices } from '../support/billing';
import { readStoredEntries } from '../support/journal';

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
