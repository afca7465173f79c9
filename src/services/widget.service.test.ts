import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import {
  deriveWidgetSnapshot,
  LOCKED_SNAPSHOT,
  PLACEHOLDER_SNAPSHOT,
} from '@/domain/journal/widgetSnapshot';
import identifiers from '@/widget/identifiers.json';

import { createEntry } from '../../tests/support/createEntry';
import { deletePathIfExists } from './files.service';
import { registerWidgetTask } from './registerWidgetTask';
import { createWidgetService } from './widget.service';

jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const SNAPSHOT = deriveWidgetSnapshot(
  { ...createEntry(), focalPoint: { x: 0.5, y: 0.5 } },
  {
    ...FREE_ENTITLEMENT,
    tier: 'lifetime',
    active: true,
  },
);
const WIDGET_INFO = { width: 150, height: 150 };
const widget = createWidgetService();

describe('on iOS', () => {
  const container = new Directory(Paths.cache, 'app-group');
  const getContainers = jest.spyOn(Paths, 'appleSharedContainers', 'get');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    deletePathIfExists(container);
    container.create();
    getContainers.mockReturnValue({ [identifiers.appGroup]: container });
  });

  test('writes the snapshot where the extension reads it', async () => {
    await widget.publishSnapshot(SNAPSHOT);

    expect(JSON.parse(new File(container, 'widget/snapshot.json').textSync())).toEqual(SNAPSHOT);
  });

  test("reloads the extension's timeline", async () => {
    const reloadWidget = jest.spyOn(ExtensionStorage, 'reloadWidget');
    await widget.publishSnapshot(SNAPSHOT);

    expect(reloadWidget).toHaveBeenCalledWith(identifiers.widgetName);
  });

  test('deletes an image that it wrote', async () => {
    const image = new File(container, 'widget/latest.jpg');
    await widget.writeImage('latest.jpg', Uint8Array.of(1, 2, 3));
    expect(image.exists).toBe(true);

    await widget.deleteImage('latest.jpg');
    expect(image.exists).toBe(false);
  });

  test('names a missing App Group', async () => {
    getContainers.mockReturnValue({});

    await expect(widget.publishSnapshot(SNAPSHOT)).rejects.toThrow(identifiers.appGroup);
  });
});

describe('on Android', () => {
  /** Returns the snapshot that the headless task draws. */
  async function runHeadlessTask() {
    registerWidgetTask(jest.fn());
    const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
    const renderWidget = jest.fn();
    await handleTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo: WIDGET_INFO, renderWidget });
    return renderWidget.mock.lastCall[0].props.snapshot;
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    deletePathIfExists(new Directory(Paths.document, 'widget'));
  });

  test('redraws the widgets with the published snapshot', async () => {
    await widget.publishSnapshot(SNAPSHOT);

    const [{ widgetName, renderWidget }] = requestWidgetUpdate.mock.lastCall;
    expect(widgetName).toBe(identifiers.widgetName);
    expect(renderWidget(WIDGET_INFO).props.snapshot).toEqual(SNAPSHOT);
  });

  test('draws the published snapshot in the headless task', async () => {
    await widget.publishSnapshot(SNAPSHOT);

    expect(await runHeadlessTask()).toEqual(SNAPSHOT);
  });

  test('draws the locked state before the first launch', async () => {
    expect(await runHeadlessTask()).toEqual(LOCKED_SNAPSHOT);
  });

  test('draws the placeholder, not the locked state, from a truncated snapshot', async () => {
    await widget.publishSnapshot(SNAPSHOT);
    new File(Paths.document, 'widget/snapshot.json').write('{"entryId":');

    expect(await runHeadlessTask()).toEqual(PLACEHOLDER_SNAPSHOT);
  });
});
