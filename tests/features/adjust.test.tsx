import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, fireLayout, openPreview, pressButton } from '../support/app';
import { fireAccessibilityAction, fireGesture } from '../support/events';
import { createPhoto, readStoredEntries } from '../support/journal';

/** The photo is 4:3, so it fills a stage of this size. */
const STAGE_SIZE = { width: 400, height: 300 };
const HORIZON_POINT = { x: 200, y: 210 };
const SKY_POINT = { x: 200, y: 20 };

function getRuler() {
  return screen.getByRole('adjustable', { name: 'Tilt' });
}

function expectTilt(text) {
  expect(getRuler()).toHaveAccessibilityValue({ text });
}

async function openAdjustView(buttonName) {
  await pressButton(buttonName);
  fireLayout(screen.getByTestId('adjust-stage'), STAGE_SIZE);
  await advanceTime();
}

async function openAdjust(sceneOptions = {}) {
  const services = await openPreview(createPhoto({ horizonY: 0.7, ...sceneOptions }));
  await openAdjustView('Adjust');
  fireLayout(getRuler(), { width: 200, height: 56 });
  await advanceTime();
  return services;
}

function fireTap(testId, point) {
  return fireGesture(testId, [point, point]);
}

function fireDrag(testId, translation) {
  return fireGesture(testId, [{}, {}, { translationX: 0, translationY: 0, ...translation }]);
}

async function saveAndReadEntry(services) {
  await pressButton('Done');
  await pressButton('Save');
  return (await readStoredEntries(services))[0];
}

describe('the ruler', () => {
  test('steps by 0.1°', async () => {
    await openAdjust();
    await pressButton('Turn the line clockwise');

    expectTilt('Tilted 2.4 degrees clockwise');
  });

  test('follows a drag by one step a tick', async () => {
    await openAdjust();
    await fireDrag('ruler-drag', { translationX: -80 });

    expectTilt('Tilted 3.3 degrees clockwise');
  });

  test('moves to a tapped tick', async () => {
    await openAdjust();
    await fireTap('ruler-tap', { x: 60 });

    expectTilt('Tilted 1.8 degrees clockwise');
  });

  test('can be decremented by a screen reader', async () => {
    await openAdjust();
    await fireAccessibilityAction(getRuler(), 'decrement');

    expectTilt('Tilted 2.2 degrees clockwise');
  });

  test('does not write the draft', async () => {
    const { storage } = await openAdjust();
    const setItem = jest.spyOn(storage, 'setItem');
    await pressButton('Turn the line clockwise');

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('the guide', () => {
  test('lies on the horizon', async () => {
    await openAdjust({ angleDeg: 0 });

    const { top } = screen.getByTestId('left-handle').props.style;
    expect(top + 24).toBeCloseTo(HORIZON_POINT.y, -0.5);
  });

  test('turns about one end when the other is dragged', async () => {
    await openAdjust({ angleDeg: 0 });
    // The ends are 256 pt apart.
    await fireDrag('right-handle-drag', { translationY: -45 });

    expectTilt('Tilted 10.0 degrees counter-clockwise');
  });

  test('returns to the horizon when it is tapped', async () => {
    await openAdjust();
    await fireDrag('right-handle-drag', { translationY: -45 });
    await fireTap('photo-tap', HORIZON_POINT);

    expectTilt('Tilted 2.3 degrees clockwise');
  });

  test('stays, with an explanation, when a tap finds no edge', async () => {
    await openAdjust();
    await fireTap('photo-tap', SKY_POINT);

    expect(screen.getByText(/^No clear edge there/)).toBeVisible();
    expectTilt('Tilted 2.3 degrees clockwise');
  });
});

describe('the result', () => {
  test('is saved beside the detected angle', async () => {
    const services = await openAdjust();
    await pressButton('Turn the line clockwise');

    expect(await saveAndReadEntry(services)).toMatchObject({
      angleDeg: -2.4,
      detectedAngleDeg: expect.closeTo(-2.3, 1),
    });
  });

  test('of a step and its opposite is no adjustment', async () => {
    await openAdjust({ angleDeg: -2.32 });
    await pressButton('Turn the line clockwise');
    await pressButton('Turn the line counter-clockwise');
    await pressButton('Done');

    expect(screen.queryByText(/^Adjusted/)).toBeNull();
  });

  test('of Reset is the detected angle and height, also after an earlier Done', async () => {
    const services = await openAdjust();
    await fireDrag('right-handle-drag', { translationY: -90 });
    await pressButton('Done');
    await openAdjustView('Adjust');
    await pressButton('Reset');

    expect(await saveAndReadEntry(services)).toMatchObject({
      angleDeg: expect.closeTo(-2.3, 1),
      horizonY: expect.closeTo(0.7, 1),
    });
  });

  test('is dropped by Close', async () => {
    await openAdjust();
    await pressButton('Turn the line clockwise');
    await pressButton('Close');

    expect(screen.getByText('Tilted 2.3 degrees clockwise')).toBeVisible();
  });
});

test("Android's Back closes Adjust and keeps Preview", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openAdjust();
  const [, pressBack] = addEventListener.mock.lastCall;
  act(() => void pressBack());
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});

describe('Point to the horizon', () => {
  async function openRefusedPhoto() {
    jest
      .spyOn(jest.requireActual('@/detection/detectHorizon'), 'detectHorizon')
      .mockResolvedValueOnce({ status: 'none' });
    const services = await openPreview(createPhoto({ horizonY: 0.7 }));
    await openAdjustView('Point to the horizon');
    return services;
  }

  test('makes the tapped edge the detection', async () => {
    const services = await openRefusedPhoto();
    await fireTap('photo-tap', HORIZON_POINT);

    expect(await saveAndReadEntry(services)).toMatchObject({
      detectedAngleDeg: expect.closeTo(-2.3, 1),
      horizonY: expect.closeTo(0.7, 1),
    });
  });

  test('cannot finish without a detection', async () => {
    await openRefusedPhoto();
    await fireTap('photo-tap', SKY_POINT);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('works with a screen reader', async () => {
    await openRefusedPhoto();
    const getPointer = () => screen.getByRole('adjustable', { name: 'Point to measure' });
    for (let step = 0; step < 4; step++) await fireAccessibilityAction(getPointer(), 'decrement');
    await fireAccessibilityAction(getPointer(), 'activate');

    expectTilt('Tilted 2.3 degrees clockwise');
  });
});
