import { Image } from 'expo-image';

import { pickPhoto, renderJournal } from '../support/app';

/** Background analysis would otherwise replace the entry during the pick. */
const ANALYZED_FIELDS = { horizonY: 0.5, horizonVisibleX: 0.5, fingerprint: '0'.repeat(64) };

function listRenderedUris(renderSpy) {
  return renderSpy.mock.contexts.map((image) => image.props.source.uri);
}

test("a pick renders none of Home's images again", async () => {
  const renderSpy = jest.spyOn(Image.prototype, 'render');
  const services = await renderJournal([{ ...ANALYZED_FIELDS, entryDate: '2027-01-09' }]);
  const homeUris = listRenderedUris(renderSpy);
  renderSpy.mockClear();

  await pickPhoto(services);

  expect(homeUris).not.toEqual([]);
  expect(listRenderedUris(renderSpy).filter((uri) => homeUris.includes(uri))).toEqual([]);
});
