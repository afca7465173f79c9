import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { deriveWidgetSnapshot } from '@/domain/journal/widgetSnapshot';

import { createEntry } from '../../tests/support/createEntry';
import { HorizonWidget } from './HorizonWidget';

const SMALL_SIZE = { width: 150, height: 180 };
const MEDIUM_SIZE = { width: 340, height: 150 };
const EXPIRES_AT = 5000;
const ENTRY = { ...createEntry({ id: 'entry-1', angleDeg: -2.3 }), focalPoint: { x: 0.5, y: 0.5 } };
const PAID_ENTITLEMENT = {
  ...FREE_ENTITLEMENT,
  tier: 'monthly',
  active: true,
  expiresAt: EXPIRES_AT,
};
const ENTRY_SNAPSHOT = deriveWidgetSnapshot(ENTRY, PAID_ENTITLEMENT);

/** Returns the tree that the library sends to Android. */
function buildTree(snapshot, { size = MEDIUM_SIZE, now = 0 } = {}) {
  const getImageUri = (path) => `file:///widget/${path}`;
  return buildWidgetTree(
    <HorizonWidget snapshot={snapshot} getImageUri={getImageUri} now={now} size={size} />,
  );
}

function listProps(tree, type) {
  const descendantProps = tree.children.flatMap((child) => listProps(child, type));
  return tree.type === type ? [tree.props, ...descendantProps] : descendantProps;
}

describe.each([
  {
    state: 'an entry',
    snapshot: ENTRY_SNAPSHOT,
    text: 'Tilted 2.3 degrees clockwise',
    imageUris: ['file:///widget/latest.jpg'],
    uri: 'evenline://entry/entry-1',
  },
  {
    state: 'no entry',
    snapshot: deriveWidgetSnapshot(undefined, PAID_ENTITLEMENT),
    text: 'No horizon yet',
    imageUris: [],
    uri: 'evenline://',
  },
  {
    state: 'the free tier',
    snapshot: deriveWidgetSnapshot(ENTRY, FREE_ENTITLEMENT),
    text: 'Unlock with the paid plan',
    imageUris: [],
    uri: 'evenline://paywall',
  },
  {
    state: 'an entry past lockAt',
    snapshot: ENTRY_SNAPSHOT,
    now: EXPIRES_AT,
    text: 'Unlock with the paid plan',
    imageUris: [],
    uri: 'evenline://paywall',
  },
])('with $state', ({ snapshot, now, text, imageUris, uri }) => {
  test(`reads "${text}"`, () => {
    expect(listProps(buildTree(snapshot, { now }), 'TextWidget')).toMatchObject([{ text }]);
  });

  test(`shows ${imageUris.length} photo(s)`, () => {
    const images = listProps(buildTree(snapshot, { now }), 'ImageWidget');

    expect(images.map(({ image }) => image.uri)).toEqual(imageUris);
  });

  test(`is a labelled link to ${uri}`, () => {
    expect(buildTree(snapshot, { now }).props).toMatchObject({
      accessibilityLabel: `Evenline. ${text}`,
      clickAction: 'OPEN_URI',
      clickActionData: { uri },
    });
  });
});

test('shortens the label on a small widget', () => {
  const tree = buildTree(ENTRY_SNAPSHOT, { size: SMALL_SIZE });

  expect(listProps(tree, 'TextWidget')).toMatchObject([{ text: '2.3°' }]);
});

test('has a different icon for each direction', () => {
  const icons = [-2, 0, 2].map((angleDeg) => {
    const snapshot = deriveWidgetSnapshot(
      { ...ENTRY, ...createEntry({ angleDeg }) },
      PAID_ENTITLEMENT,
    );
    return listProps(buildTree(snapshot), 'IconWidget')[0].icon;
  });

  expect(new Set(icons).size).toBe(3);
});

describe.each([
  ['a portrait photo in a medium widget', 900, 1600, MEDIUM_SIZE],
  ['a landscape photo in a medium widget', 1600, 1200, MEDIUM_SIZE],
  ['a panorama in a small widget', 8000, 1000, SMALL_SIZE],
])('%s', (_name, photoWidth, photoHeight, size) => {
  function buildImage(focalPoint) {
    const entry = { ...ENTRY, photoWidth, photoHeight, focalPoint };
    const tree = buildTree(deriveWidgetSnapshot(entry, PAID_ENTITLEMENT), { size });
    return listProps(tree, 'ImageWidget')[0];
  }

  test('is not stretched', () => {
    const { width, height } = buildImage(ENTRY.focalPoint);

    expect(width / height).toBeCloseTo(photoWidth / photoHeight, 6);
  });

  test.each([0.1, 0.9])(
    'shows a horizon at %d of the photo at that fraction of the widget',
    (fraction) => {
      const { width, height, margin } = buildImage({ x: fraction, y: fraction });

      expect((margin.left + fraction * width) / size.width).toBeCloseTo(fraction, 6);
      expect((margin.top + fraction * height) / size.height).toBeCloseTo(fraction, 6);
    },
  );

  test('leaves no gap', () => {
    const { width, height, margin } = buildImage({ x: 1, y: 1 });

    expect(Math.max(margin.left, margin.top)).toBeLessThanOrEqual(0);
    expect(margin.left + width).toBeCloseTo(size.width, 6);
    expect(margin.top + height).toBeCloseTo(size.height, 6);
  });
});

test("draws the line at the entry's angle", () => {
  const [{ svgString }] = listProps(buildTree(ENTRY_SNAPSHOT), 'SvgWidget');
  const [startX, startY, endX, endY] = /M(.+?) (.+?)L(.+?) (.+?)"/.exec(svgString).slice(1);

  expect((Math.atan2(startY - endY, endX - startX) * 180) / Math.PI).toBeCloseTo(-2.3, 6);
});

test('shows a snapshot of version 1.0.0 without a second line', () => {
  const tree = buildTree({ ...ENTRY_SNAPSHOT, photoLayout: undefined });

  expect(listProps(tree, 'ImageWidget')).toHaveLength(1);
  expect(listProps(tree, 'SvgWidget')).toEqual([]);
});
