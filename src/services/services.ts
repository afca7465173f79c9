import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { ArchiveService } from './archive.service';
import type { BillingService } from './billing.service';
import type { DatabaseService } from './database.service';
import type { DeviceService } from './device.service';
import type { FileService } from './files.service';
import type { FontService } from './fonts.service';
import type { ImageService } from './images.service';
import type { LoggerService } from './logger.service';
import type { MailService } from './mail.service';
import type { NotificationService } from './notifications.service';
import type { PickerService } from './picker.service';
import type { SharingService } from './sharing.service';
import type { TextService } from './text.service';
import type { WidgetService } from './widget.service';
import type { WorkerService } from './worker.service';

export type StorageService = Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;

/** All native I/O. An entry point hands these to `App`. */
export interface Services {
  archive: ArchiveService;
  billing: BillingService;
  /** Files under the cache directory, which the system may empty. */
  cache: FileService;
  database: DatabaseService;
  device: DeviceService;
  /** Files under the documents directory. */
  files: FileService;
  fonts: FontService;
  images: ImageService;
  logger: LoggerService;
  mail: MailService;
  notifications: NotificationService;
  picker: PickerService;
  sharing: SharingService;
  storage: StorageService;
  text: TextService;
  widget: WidgetService;
  worker: WorkerService;
}
