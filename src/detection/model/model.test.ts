import { renderScene } from '../../../dev/scenes/renderScene';
import { sampleBoundary } from '../lines/boundaryFeatures';
import { createRankingFeatures } from '../lines/rankLines';
import { measureHorizontals, measureImage } from '../measureImage';
import { measureCellFeatures } from '../regions/cellFeatures';
import { measureSceneFeatures } from '../regions/sceneFeatures';
import { measureConfidenceFeatures } from '../voting/tiltConfidence';
import {
  createBinFeatures,
  estimateTiltDistribution,
  mapVoterKinds,
} from '../voting/tiltDistribution';
import { MODEL } from './model';

test('each committed network takes as many features as the code computes', async () => {
  const image = renderScene({ kind: 'skyline', angleDeg: 2, width: 320, height: 240, seed: 1 });
  const options = { model: MODEL, searchDisc: null, endStage: () => Promise.resolve() };
  const { strips } = await measureHorizontals(image, options);
  const { cells, regions, lines, voters } = await measureImage(image, options);
  const distribution = estimateTiltDistribution(MODEL.voting, voters);
  const confidenceFeatures = measureConfidenceFeatures(
    2,
    distribution,
    voters,
    measureSceneFeatures(cells, regions),
  );

  const { voting, ...others } = MODEL;
  const inputCounts = Object.entries({ ...others, ...voting }).map(([name, [layer]]) => [
    name,
    layer.weights[0].length,
  ]);
  expect(Object.fromEntries(inputCounts)).toEqual({
    regions: measureCellFeatures(cells)[0].length,
    boundary: sampleBoundary(lines[0], strips, regions)[0].features.length,
    position: createRankingFeatures(voters.line[0], 2).length,
    presence: confidenceFeatures.length,
    accuracy: confidenceFeatures.length,
    combiner: createBinFeatures(distribution.histograms, 0, 2).length,
    ...mapVoterKinds((kind) => voters[kind][0].features.length),
  });
});
