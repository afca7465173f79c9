import { detectHorizon } from '@/detection/detectHorizon';
import { convertToAngleDeg } from '@/domain/tilt/tilt';
import { ICON_FONT_FAMILY } from '@/theme/fonts';
import { fontFamilies } from '@/theme/tokens';

import { createPhoto } from '../../tests/support/journal';
import { createTestServices } from '../../tests/support/testServices';
import { renderMeasuredImage, renderStraightenedImage } from './shareImages';
import { readPixels } from './skiaImage';

test("a measured image has the photo's resolution", async () => {
  const { fonts } = createTestServices();
  const { bytes } = createPhoto({ width: 300, height: 400 });
  const { width, height } = readPixels(
    renderMeasuredImage(bytes, -2.3, {
      labelBytes: await fonts.readFontBytes(fontFamilies.semibold),
      iconBytes: await fonts.readFontBytes(ICON_FONT_FAMILY),
    }),
  );

  expect([width, height]).toEqual([300, 400]);
});

describe('a straightened image', () => {
  function renderPixels(angleDeg) {
    const { bytes } = createPhoto({ angleDeg, width: 640, height: 480 });
    return readPixels(renderStraightenedImage(bytes, angleDeg));
  }

  test.each([-2.3, 17])('of a %d° photo is level for the detector', async (angleDeg) => {
    const { status, angleRad } = await detectHorizon(renderPixels(angleDeg), {
      yieldControl: async () => undefined,
    });

    expect(status).toBe('ok');
    expect(Math.abs(convertToAngleDeg(angleRad))).toBeLessThanOrEqual(0.1);
  });

  test('is the largest rectangle of the same aspect ratio', () => {
    const { width, height } = renderPixels(17);

    expect([width, height]).toEqual([475, 356]);
  });
});
