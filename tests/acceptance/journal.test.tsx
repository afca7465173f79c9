import { screen } from '@testing-library/react-native';

import {
  pickPhoto,
  pressButton,
  relaunchApp,
  renderApp,
  renderJournal,
  typeNote,
} from '../support/app';
import { createPhoto, readStoredEntries } from '../support/journal';

async function saveWindyEntry() {
  const services = await renderApp();
  await pickPhoto(services, createPhoto({ angleDeg: -2.3 }));
  typeNote('Windy');
  await pressButton('Save');
  return services;
}

function getTileLabels() {
  return screen.getAllByTestId('wall-tile').map((tile) => tile.props.accessibilityLabel);
}

describe('check 1: empty start', () => {
  test('Home shows the empty state and the whole quota', async () => {
    await renderApp();

    expect(screen.getByText('No horizons yet. Pick a photo with a clear horizon.')).toBeVisible();
    expect(screen.getByText('3 of 3 free entries left')).toBeVisible();
  });

  test('the wall shows its empty state', async () => {
    await renderApp();
    await pressButton('Year wall');

    expect(screen.getByText('Your wall fills as you log horizons.')).toBeVisible();
  });
});

describe('check 2: tilted photo', () => {
  test('the badge reads the tilt and its direction', async () => {
    await pickPhoto(await renderApp(), createPhoto({ angleDeg: -2.3, width: 1600, height: 1200 }));

    expect(screen.getByText('Tilted 2.3 degrees clockwise')).toBeVisible();
  });

  test('the saved entry appears on the Home card', async () => {
    await saveWindyEntry();

    expect(screen.getByRole('button', { name: /^Latest entry/ })).toHaveTextContent(
      /Tilted 2\.3 degrees clockwise.*Today.*Windy/,
    );
  });

  test('the wall has a single tile', async () => {
    await saveWindyEntry();
    await pressButton('Year wall');

    expect(getTileLabels()).toEqual(['January 10, 2027, Tilted 2.3 degrees clockwise']);
  });

  test('the note shows in the detail screen after a relaunch', async () => {
    await relaunchApp(await saveWindyEntry());
    await pressButton('Year wall');
    await pressButton(/^January 10, 2027/);

    expect(screen.getByRole('heading', { name: 'January 10, 2027' })).toBeVisible();
    expect(screen.getByText('Windy')).toBeVisible();
  });
});

test('check 3: a level photo reads Level', async () => {
  await pickPhoto(await renderApp(), createPhoto({ angleDeg: 0 }));

  expect(screen.getByText('Level')).toBeVisible();
});

test('check 4: a face has no horizon and creates no entry', async () => {
  const services = await renderApp();
  await pickPhoto(services, createPhoto({ kind: 'face' }));

  expect(screen.getByText('No clear horizon found')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(await readStoredEntries(services)).toEqual([]);
});

test('check 6: deleting one of three entries lets the picker open', async () => {
  const services = await renderJournal([{}, {}, {}]);
  await pressButton(/^Latest entry/);
  await pressButton('Delete');
  await pressButton('Delete entry');
  await pressButton('Back');

  await pressButton("Today's horizon");

  expect(services.picker.pickPhoto).toHaveBeenCalledTimes(1);
});

describe('check 7: wall order', () => {
  test('the newest date comes first', async () => {
    const entryDates = ['2026-03-01', '2026-03-05', '2026-03-03'];
    await renderJournal(entryDates.map((entryDate) => ({ entryDate, angleDeg: 0 })));
    await pressButton('Year wall');

    expect(getTileLabels()).toEqual([
      'March 5, 2026, Level',
      'March 3, 2026, Level',
      'March 1, 2026, Level',
    ]);
  });

  test('the newest creation time breaks a tie', async () => {
    await renderJournal(
      [
        { createdAt: 1, angleDeg: -2.3 },
        { createdAt: 2, angleDeg: 0 },
      ],
      '/wall',
    );

    expect(getTileLabels()).toEqual([
      'March 5, 2026, Level',
      'March 5, 2026, Tilted 2.3 degrees clockwise',
    ]);
  });
});
