import { type Color, createColor } from './color';

export interface Palette {
  zenith: Color;
  midSky: Color;
  horizon: Color;
  sunGlow: Color;
  cloudLight: Color;
  cloudShadow: Color;
  water: Color;
  land: Color;
  /** The sun's typical height in scene units. It is negative during twilight. */
  sunHeight: number;
}

type SkyColors = [zenith: number, midSky: number, horizon: number, sunGlow: number];

function createPalette(
  [zenith, midSky, horizon, sunGlow]: SkyColors,
  [cloudLight, cloudShadow]: [number, number],
  [water, land]: [number, number],
  sunHeight: number,
): Palette {
  return {
    zenith: createColor(zenith),
    midSky: createColor(midSky),
    horizon: createColor(horizon),
    sunGlow: createColor(sunGlow),
    cloudLight: createColor(cloudLight),
    cloudShadow: createColor(cloudShadow),
    water: createColor(water),
    land: createColor(land),
    sunHeight,
  };
}

// prettier-ignore
const PALETTES = {
  goldenHour: createPalette([0x3c6ea5, 0xd9b391, 0xffc466, 0xffe2a0], [0xffe3b5, 0x8f7f8a], [0x12303f, 0x1d2226], 0.12),
  clearNoon:  createPalette([0x0f56ad, 0x4e9fe0, 0xcbe7f7, 0xf4faff], [0xffffff, 0xa9c1dc], [0x04385f, 0x12352f], 0.36),
  redSunset:  createPalette([0x392a5c, 0xd6544c, 0xffa23e, 0xffd272], [0xffa05e, 0x58304f], [0x1c1429, 0x190f1d], 0.06),
  seaMist:    createPalette([0x7fa3ad, 0xb9cfcb, 0xf0eedb, 0xfffbe8], [0xf8f7ec, 0x97adb0], [0x2a5559, 0x223c3b], 0.24),
  blueHour:   createPalette([0x0a1640, 0x2f4c92, 0xf0a884, 0xffbf8a], [0xb98aa0, 0x1f2a5a], [0x06102b, 0x070c1e], -0.07),
  roseDawn:   createPalette([0x6185c0, 0xdcb0c6, 0xffd9b8, 0xffecce], [0xffdcd2, 0x9c90b8], [0x2a4268, 0x2a2c4a], 0.08),
  lagoon:     createPalette([0x0878bd, 0x4cc0e4, 0xdff6f4, 0xfdfff4], [0xffffff, 0xa5cfe2], [0x007a88, 0x0f4636], 0.55),
  amberHaze:  createPalette([0x9a4a26, 0xea8428, 0xffc24f, 0xffe594], [0xffc773, 0x8d4526], [0x2e1710, 0x21100b], 0.1),
  squall:     createPalette([0x1d4252, 0x56899a, 0xd6e6dc, 0xf3f3dc], [0xb8d2d0, 0x274958], [0x0b3239, 0x10262a], 0.62),
  violetDusk: createPalette([0x1d1850, 0x7c479a, 0xff9a8c, 0xffc2a0], [0xf28aa4, 0x3d2c68], [0x120f33, 0x110c24], -0.05),
  winterSun:  createPalette([0x35699f, 0x93bad6, 0xfdebcd, 0xfff5dc], [0xfff4e4, 0x8ba0bb], [0x143550, 0x1b2c3c], 0.18),
};

/** Consecutive seeds get different palettes, so that adjacent tiles of a wall differ. */
export function selectPalette(seed: number): Palette {
  const palettes = Object.values(PALETTES);
  return palettes.at(seed % palettes.length) ?? PALETTES.goldenHour;
}
