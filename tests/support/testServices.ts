import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createLoggerService } from '@/services/logger.service';
import { createTextService } from '@/services/text.service';
import { ICON_FONT_FAMILY } from '@/theme/fonts';
import { fontFamilies } from '@/theme/tokens';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createInlineWorker } from '../../dev/standIns/inlineWorker';
import { createMemoryNotifications } from '../../dev/standIns/memoryNotifications';
import { createMemoryWidget } from '../../dev/standIns/memoryWidget';
import { createMemoryArchive } from './memoryArchive';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryMail } from './memoryMail';
import { createMemoryPicker } from './memoryPicker';
import { createSkiaImages } from './skiaImages';
import { createSqliteDatabase } from './sqliteDatabase';

const DEVICE_INFO = {
  appVersion: '1.0.0',
  osName: 'TestOS',
  osVersion: '27.1',
  modelName: 'Test Phone',
  supportAddress: 'support@evenline.example',
};

const FONT_MODULES = {
  [fontFamilies.regular]: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  [fontFamilies.semibold]: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  [ICON_FONT_FAMILY]:
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
};

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

/** The services of one phone. Their contents outlive a relaunch, as a disk does. */
export function createTestServices(overrides = {}) {
  const cache = overrides.cache ?? createMemoryFiles('file:///cache');

  function readUri(uri) {
    const root = uri.startsWith(cache.rootUri) ? cache : services.files;
    return root.readBytes(uri.slice(root.rootUri.length + 1));
  }

  const fonts = {
    readFontBytes: async (fontFamily) =>
      new Uint8Array(readFileSync(require.resolve(FONT_MODULES[fontFamily]))),
  };
  const services = {
    archive: createMemoryArchive(cache),
    billing: createFakeBilling(),
    cache,
    database: createSqliteDatabase(),
    device: {
      getInfo: () => DEVICE_INFO,
      createId: () => randomUUID(),
      openSystemSettings: jest.fn(async () => undefined),
      playHapticTick: jest.fn(async () => undefined),
    },
    files: createMemoryFiles('file:///documents'),
    fonts,
    images: createSkiaImages(readUri),
    logger: createLoggerService(createMemoryFiles('file:///logs')),
    mail: createMemoryMail(),
    notifications: createMemoryNotifications(() => true),
    picker: createMemoryPicker(cache),
    sharing: { shareFile: jest.fn(async () => undefined) },
    storage: createMemoryStorage(),
    text: createTextService(fonts),
    widget: createMemoryWidget(),
    worker: createInlineWorker(),
    ...overrides,
  };
  return services;
}

export function createPaidServices() {
  return createTestServices({ billing: createFakeBilling({ purchased: 'monthly' }) });
}
