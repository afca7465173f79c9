import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

import { createArchiveService } from './archive.service';
import type { BillingService } from './billing.service';
import { createDatabaseService } from './database.service';
import { createDeviceService } from './device.service';
import { createFileService } from './files.service';
import { createFontService } from './fonts.service';
import { createImageService } from './images.service';
import { createLoggerService } from './logger.service';
import { createMailService } from './mail.service';
import { createNotificationService } from './notifications.service';
import { createPickerService } from './picker.service';
import type { Services } from './services';
import { createSharingService } from './sharing.service';
import { createTextService } from './text.service';
import { createWidgetService } from './widget.service';
import { createWorkerService } from './worker.service';

/** `billing` is a parameter because a development build uses every other service as it is. */
export function createNativeServices(billing: BillingService): Services {
  const files = createFileService(Paths.document);
  const fonts = createFontService();
  return {
    archive: createArchiveService(),
    billing,
    cache: createFileService(Paths.cache),
    database: createDatabaseService(),
    device: createDeviceService(),
    files,
    fonts,
    images: createImageService(),
    logger: createLoggerService(files),
    mail: createMailService(),
    notifications: createNotificationService(),
    picker: createPickerService(),
    sharing: createSharingService(),
    storage: AsyncStorage,
    text: createTextService(fonts),
    widget: createWidgetService(),
    worker: createWorkerService(),
  };
}
