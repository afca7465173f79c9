/**
 * Each cue's log-odds against "no horizon" is the sum of its features times these weights. They are
 * the output of benchmarks/detection/fitWeights.ts; see docs/detection.md before changing a feature.
 */
export const CUE_WEIGHTS = {
  line: {
    bias: -2.985,
    lineScore: 0.508,
    spread: 3.263,
    smoothnessAbove: 2.777,
    centerOffset: -3.281,
    competition: -5.152,
    isolation: 1.748,
    skylineCoverage: 7.794,
    skinExtent: -2.975,
    brightSkyExtent: 5.152,
    blankExtent: -1.8,
    saturation: 0.939,
    groundLuminance: -1.675,
    groundTexture: 1.056,
    textureLayering: 6.805,
    contourAlignment: 5.8,
  },
  zenith: {
    bias: -8.231,
    logInlierCount: 1.529,
    brightSkyExtent: 8.412,
    vegetationExtent: 2.99,
    blankExtent: -3.578,
    saturation: -2.032,
    groundLuminance: -1.237,
    groundTexture: 0.961,
    colorLayering: 4.165,
    blueTrend: 1.14,
    contourAlignment: 2.851,
  },
  terrain: {
    bias: 1.264,
    exactLineCoverage: -6.92,
    skylineDisagreement: -0.882,
    steepness: -4.662,
    skinExtent: -2.879,
    groundLuminance: -1.453,
    colorLayering: 8.214,
    textureTrend: 2.421,
    contourAlignment: 6.314,
  },
};
