import type { PixelImage } from '@/domain/photo/pixelImage';

import type { Network } from '../model/network';
import { measureCellFeatures } from './cellFeatures';
import { type Cell, sampleCells } from './cells';
import { RegionMap } from './regionMap';
import { evaluateRegionNetwork } from './regionNetwork';

export function mapRegions(
  image: PixelImage,
  network: Network,
): { cells: Cell[]; regions: RegionMap } {
  const cells = sampleCells(image);
  const outputs = evaluateRegionNetwork(network, measureCellFeatures(cells));
  return { cells, regions: new RegionMap(outputs, image.width, image.height) };
}
