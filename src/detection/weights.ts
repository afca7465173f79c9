/**
 * Each cue's log-odds against "no horizon" is the sum of its features times these weights. They are
 * the output of benchmarks/detection/fitWeights.ts; see docs/detection.md before changing a feature.
 */
export const CUE_WEIGHTS = {
  line: {
    bias: -4.881,
    lineScore: 0.462,
    spread: 2.459,
    smoothnessAbove: 3.023,
    centerOffset: -3.584,
    competition: -4.934,
    skylineCoverage: 8.37,
    skinExtent: -1.669,
    brightSkyExtent: 6.189,
    blankExtent: -1.394,
    saturation: 1.493,
    faceLikeness: -2.547,
    groundLuminance: -1.335,
    groundTexture: 0.883,
    textureLayering: 6.148,
    contourAlignment: 5.591,
  },
  zenith: {
    bias: -9.37,
    logInlierCount: 1.722,
    brightSkyExtent: 9.165,
    vegetationExtent: 3.475,
    blankExtent: -4.114,
    saturation: -2.058,
    groundLuminance: -1.284,
    groundTexture: 0.934,
    colorLayering: 4.936,
    blueTrend: 1.297,
    contourAlignment: 2.776,
  },
  terrain: {
    bias: 1.34,
    exactLineCoverage: -6.307,
    skylineDisagreement: -0.738,
    steepness: -4.617,
    skinExtent: -2.338,
    faceLikeness: -2.203,
    groundLuminance: -1.472,
    colorLayering: 7.891,
    textureTrend: 1.855,
    contourAlignment: 6.818,
  },
};
