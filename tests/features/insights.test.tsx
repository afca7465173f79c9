import { screen } from '@testing-library/react-native';

import { pressButton, renderJournal } from '../support/app';
import { createDailyFields } from '../support/dailyFields';

function renderInsights(fieldSets) {
  return renderJournal(fieldSets, '/insights');
}

/** Shows one entry a day with these angles, newest first, ending yesterday. */
function renderAngles(anglesDeg) {
  const dailyFields = createDailyFields(anglesDeg.length);
  return renderInsights(dailyFields.map((day, index) => ({ ...day, angleDeg: anglesDeg[index] })));
}

function listRowLabels() {
  return screen.getAllByTestId('entry-row').map((row) => row.props.accessibilityLabel);
}

describe('readouts', () => {
  test('they summarize the last 30 days', async () => {
    await renderJournal([...createDailyFields(2), { entryDate: '2026-11-01', angleDeg: 0 }]);
    await pressButton('Insights');

    expect(screen.getByLabelText('Typical tilt: 2.3°')).toBeVisible();
    expect(screen.getByLabelText('Level shots: 0')).toBeVisible();
    expect(screen.getByLabelText('Day streak: 2')).toBeVisible();
  });

  test('one level shot is in the singular', async () => {
    await renderAngles([0, 1]);

    expect(screen.getByText('Level shot')).toBeVisible();
  });

  test('Level shots opens only those of the range', async () => {
    await renderInsights([
      { entryDate: '2027-01-09' },
      { entryDate: '2027-01-08', angleDeg: 0 },
      { entryDate: '2026-11-01', angleDeg: 0 },
    ]);
    await pressButton('Level shot: 1');

    expect(listRowLabels()).toEqual(['January 8, 2027, Level']);
  });

  test('Day streak opens the days of the streak', async () => {
    await renderInsights([...createDailyFields(2), { entryDate: '2027-01-01' }]);
    await pressButton('Day streak: 2');

    expect(listRowLabels()).toHaveLength(2);
  });

  test('the neighbour of a level shot is the next level shot', async () => {
    await renderAngles([0, 1, 0]);
    await pressButton('Level shots: 2');
    await pressButton(/^January 9, 2027/);
    await pressButton('Next result');

    expect(screen.getByRole('heading', { name: 'January 7, 2027' })).toBeVisible();
  });

  test('a link to a range without dates leads to Home', async () => {
    await renderJournal([{}], '/range?startDate=yesterday');

    expect(screen).toHavePathname('/');
  });
});

describe('records', () => {
  test.each([
    ['Steadiest day', '/entry/steady'],
    ['Wildest day', '/entry/wild'],
  ])('%s opens %s, and no estimate', async (title, expectedPathname) => {
    await renderInsights([
      { entryDate: '2027-01-09', angleDeg: 0, confidence: 0.31 },
      { entryDate: '2027-01-08', angleDeg: 20, confidence: 0.31 },
      { id: 'steady', entryDate: '2027-01-07', angleDeg: 0.4 },
      { id: 'wild', entryDate: '2027-01-06', angleDeg: -5 },
    ]);
    await pressButton(new RegExp(`^${title}`));

    expect(screen).toHavePathname(expectedPathname);
  });

  test('a single entry is not also the wildest', async () => {
    await renderAngles([1]);

    expect(screen.getByText('Steadiest day')).toBeVisible();
    expect(screen.queryByText('Wildest day')).toBeNull();
  });

  test('the best streak opens its days, whatever the range', async () => {
    await renderInsights([...createDailyFields(2), ...createDailyFields(3, '2025-07-03')]);
    await pressButton('Best streak: 3 days. July 1, 2025 – July 3, 2025');

    expect(listRowLabels()).toHaveLength(3);
  });

  test('falling tilts say that the user is getting steadier', async () => {
    await renderAngles([...Array(5).fill(0.5), ...Array(5).fill(-2)]);

    expect(screen.getByText("You're getting steadier")).toBeVisible();
    expect(screen.getByText('Typically 0.5° lately, and 2.0° before')).toBeVisible();
  });
});

describe('lean', () => {
  test('one entry names no lean', async () => {
    await renderInsights(createDailyFields(1));

    expect(screen.getByText('6 more horizons will show which way you lean')).toBeVisible();
  });

  test('enough entries name the lean', async () => {
    await renderInsights(createDailyFields(7));

    expect(screen.getByText('You lean clockwise')).toBeVisible();
  });

  test('eight level shots do not hide seven clockwise ones', async () => {
    await renderAngles([...Array(8).fill(0), ...Array(7).fill(-2)]);

    expect(screen.getByText('You lean clockwise')).toBeVisible();
  });
});

describe('chart', () => {
  const OPPOSITE_SHOTS = [1.2, -1.2].map((angleDeg) => ({ entryDate: '2027-01-09', angleDeg }));

  test('opposite shots on one day are both in its bar', async () => {
    await renderInsights(OPPOSITE_SHOTS);

    expect(screen.getByLabelText(/^January 9:/)).toHaveAccessibleName(
      'January 9: 1.2° clockwise, 1.2° counter-clockwise',
    );
  });

  test('a bar of several entries lists them', async () => {
    await renderInsights([...OPPOSITE_SHOTS, { entryDate: '2027-01-08' }]);
    await pressButton(/^January 9:/);

    expect(listRowLabels()).toHaveLength(2);
  });

  test('a bar of one entry opens it', async () => {
    await renderInsights([...OPPOSITE_SHOTS, { id: 'friday', entryDate: '2027-01-08' }]);
    await pressButton(/^January 8:/);

    expect(screen).toHavePathname('/entry/friday');
  });
});

describe('ranges', () => {
  test('a tab changes the entries in the chart', async () => {
    const entryDates = ['2027-01-09', '2026-06-01', '2020-06-01'];
    await renderInsights(entryDates.map((entryDate) => ({ entryDate })));
    await pressButton('Year', 'tab');

    expect(screen.getByRole('button', { name: '2 clockwise' })).toBeVisible();
  });

  test('an empty range says so', async () => {
    await renderInsights([{ entryDate: '2026-06-01' }]);

    expect(screen.getByText('No horizons in the last 30 days')).toBeVisible();
  });

  test('an empty range asks for no more horizons', async () => {
    await renderInsights([{ entryDate: '2026-06-01' }]);

    expect(screen.getByRole('button', { name: 'Show all' })).toBeVisible();
    expect(screen.queryByText(/more horizons/)).toBeNull();
  });

  test('Show all leaves an empty range', async () => {
    await renderInsights([{ entryDate: '2026-06-01' }]);
    await pressButton('Show all');

    expect(screen.getByLabelText('Typical tilt: 2.3°')).toBeVisible();
  });
});

describe('calendar', () => {
  test('a month of the calendar opens the wall at that month', async () => {
    await renderJournal(createDailyFields(150), '/insights');
    await pressButton('Previous year');
    await pressButton('September 2026, 30 days logged');

    expect(screen.getByLabelText(/^September 30, 2026/)).toBeOnTheScreen();
  });

  test('the calendar leaves a year that has lost its entries', async () => {
    await renderJournal([{ entryDate: '2027-01-09' }, { entryDate: '2026-03-05' }], '/insights');
    await pressButton('Previous year');
    await pressButton('March 2026, 1 day logged');
    for (const name of [/^March 5, 2026/, 'Delete', 'Delete entry', 'Back'])
      await pressButton(name);

    expect(screen.getByRole('button', { name: 'January 2027, 1 day logged' })).toBeVisible();
  });
});
