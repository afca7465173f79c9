/**
 * Each cue's log-odds against "no horizon" is the sum of its features times these weights. They are
 * the output of benchmarks/detection/fitWeights.ts; see docs/detection.md before changing a feature.
 */
export const CUE_WEIGHTS = {
  line: {
    bias: -4.809,
    lineScore: 0.461,
    spread: 2.485,
    smoothnessAbove: 2.962,
    centerOffset: -3.562,
    competition: -4.923,
    skylineCoverage: 8.314,
    skinExtent: -1.676,
    brightSkyExtent: 6.23,
    blankExtent: -1.363,
    saturation: 1.481,
    faceLikeness: -2.544,
    groundLuminance: -1.354,
    groundTexture: 0.897,
    textureLayering: 6.23,
    contourAlignment: 5.597,
  },
  zenith: {
    bias: -9.588,
    logInlierCount: 1.747,
    brightSkyExtent: 9.142,
    vegetationExtent: 3.503,
    blankExtent: -4.212,
    saturation: -2.07,
    groundLuminance: -1.254,
    groundTexture: 0.903,
    colorLayering: 4.928,
    blueTrend: 1.292,
    contourAlignment: 2.756,
  },
  terrain: {
    bias: 1.433,
    exactLineCoverage: -6.32,
    skylineDisagreement: -0.736,
    steepness: -4.629,
    skinExtent: -2.315,
    faceLikeness: -2.229,
    groundLuminance: -1.487,
    colorLayering: 7.851,
    textureTrend: 1.871,
    contourAlignment: 6.841,
  },
};
