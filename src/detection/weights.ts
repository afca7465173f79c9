/**
 * Each cue's log-odds against "no horizon" is the sum of its features times these weights. They are
 * the output of benchmarks/detection/fitWeights.ts; see docs/detection.md before changing a feature.
 */
export const CUE_WEIGHTS = {
  line: {
    bias: -7.45,
    lineScore: 0.469,
    spread: 2.37,
    smoothnessAbove: 3.141,
    centerOffset: -3.685,
    competition: -4.107,
    skylineCoverage: 9.399,
    skinExtent: -1.825,
    brightSkyExtent: 6.062,
    blankExtent: -0.819,
    saturation: 1.453,
    faceLikeness: -2.522,
    groundLuminance: -1.144,
    groundTexture: 0.819,
    textureLayering: 5.969,
    contourAlignment: 6.474,
  },
  zenith: {
    bias: -9.367,
    logInlierCount: 1.762,
    brightSkyExtent: 9.141,
    vegetationExtent: 3.465,
    blankExtent: -4.247,
    saturation: -1.996,
    groundLuminance: -1.328,
    groundTexture: 0.928,
    colorLayering: 4.906,
    blueTrend: 1.322,
    contourAlignment: 2.749,
  },
  terrain: {
    bias: 1.06,
    exactLineCoverage: -5.018,
    skylineDisagreement: -0.738,
    steepness: -4.497,
    skinExtent: -2.237,
    faceLikeness: -2.35,
    groundLuminance: -1.42,
    colorLayering: 7.691,
    textureTrend: 1.799,
    contourAlignment: 6.832,
  },
};
