import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { deriveWidgetSnapshot, WIDGET_IMAGE_SIZE } from '@/domain/journal/widgetSnapshot';

import { createEntry } from '../../tests/support/createEntry';
import { HorizonWidget } from './HorizonWidget';

const SMALL_SIZE = { width: 150, height: 180 };
const MEDIUM_SIZE = { width: 340, height: 150 };
const EXPIRES_AT = 5000;
const ENTRY = createEntry({ id: 'entry-1', angleDeg: -2.3 });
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
    const snapshot = deriveWidgetSnapshot(createEntry({ angleDeg }), PAID_ENTITLEMENT);
    return listProps(buildTree(snapshot), 'IconWidget')[0].icon;
  });

  expect(new Set(icons).size).toBe(3);
});

test.each([SMALL_SIZE, MEDIUM_SIZE])('crops without stretching at $width × $height dp', (size) => {
  const [image] = listProps(buildTree(ENTRY_SNAPSHOT, { size }), 'ImageWidget');

  expect(image.resizeMode).toBe('cover');
  expect(image.imageWidth / image.imageHeight).toBeCloseTo(
    WIDGET_IMAGE_SIZE.width / WIDGET_IMAGE_SIZE.height,
    6,
  );
});
