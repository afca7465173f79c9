import {
  invert4,
  type Matrix4,
  multiply4,
  type SkColorFilter,
  Skia,
} from '@shopify/react-native-skia';

import { createDataView, hasSignature } from '@/utils/bytes';

import type { ColorProfile } from './colorProfile';

type Colorant = [x: number, y: number, z: number];

const TAG_COUNT_OFFSET = 128;
const TAG_TABLE_OFFSET = 132;
const TAG_ENTRY_BYTES = 12;
/** An 8-byte header and three 16.16 fixed-point numbers. */
const XYZ_TAG_BYTES = 20;

/** Linear sRGB to XYZ under D50, which is the connection space of ICC profiles. */
// prettier-ignore
const SRGB_TO_XYZ: Matrix4 = [
  0.43607, 0.38515, 0.14307, 0,
  0.22249, 0.71687, 0.06061, 0,
  0.01392, 0.09708, 0.7141, 0,
  0, 0, 0, 1,
];

/** Two profiles of one colour space differ by rounding. */
const MATRIX_TOLERANCE = 0.002;

/** Returns null if the tag is missing or, in a damaged profile, lies beyond its end. */
function readColorant(profile: ColorProfile, tagName: string): Colorant | null {
  if (profile.length < TAG_TABLE_OFFSET) return null;
  const view = createDataView(profile);
  const maxTagCount = Math.floor((profile.length - TAG_TABLE_OFFSET) / TAG_ENTRY_BYTES);
  const tagCount = Math.min(view.getUint32(TAG_COUNT_OFFSET), maxTagCount);
  for (let index = 0; index < tagCount; index++) {
    const entryOffset = TAG_TABLE_OFFSET + index * TAG_ENTRY_BYTES;
    if (!hasSignature(profile, entryOffset, tagName)) continue;
    const tagOffset = view.getUint32(entryOffset + 4);
    if (tagOffset + XYZ_TAG_BYTES > profile.length) return null;
    const readNumber = (offset: number): number => view.getInt32(tagOffset + offset) / 0x10000;
    return [readNumber(8), readNumber(12), readNumber(16)];
  }
  return null;
}

/** A profile without colorants, which holds lookup tables instead, is treated as sRGB. */
function getXyzMatrix(profile: ColorProfile | null): Matrix4 {
  if (!profile) return SRGB_TO_XYZ;
  const [red, green, blue] = ['rXYZ', 'gXYZ', 'bXYZ'].map((name) => readColorant(profile, name));
  if (!red || !green || !blue) return SRGB_TO_XYZ;
  // prettier-ignore
  return [
    red[0], green[0], blue[0], 0,
    red[1], green[1], blue[1], 0,
    red[2], green[2], blue[2], 0,
    0, 0, 0, 1,
  ];
}

/**
 * Returns the filter for drawing a photo with `source` into an image with `target`, or null if both
 * have the same primaries. It assumes the sRGB transfer curve, which Display P3 shares.
 */
export function createProfileFilter(
  source: ColorProfile | null,
  target: ColorProfile | null,
): SkColorFilter | null {
  const matrix = multiply4(invert4(getXyzMatrix(target)), getXyzMatrix(source));
  const isIdentity = matrix.every(
    (value, index) => Math.abs(value - (index % 5 === 0 ? 1 : 0)) < MATRIX_TOLERANCE,
  );
  if (isIdentity) return null;

  // A colour matrix has a fifth column of offsets.
  const colorMatrix = [0, 4, 8, 12].flatMap((start) => [...matrix.slice(start, start + 4), 0]);
  const { ColorFilter } = Skia;
  return ColorFilter.MakeCompose(
    ColorFilter.MakeLinearToSRGBGamma(),
    ColorFilter.MakeCompose(
      ColorFilter.MakeMatrix(colorMatrix),
      ColorFilter.MakeSRGBToLinearGamma(),
    ),
  );
}
