import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';

import { App } from '@/App';
import { createDeviceService } from '@/services/device.service';
import { createLoggerService } from '@/services/logger.service';
import { createMailService } from '@/services/mail.service';
import type { Services } from '@/services/services';

import { seedJournal } from '../samples/seedJournal';
import { createBrowserArchive } from '../standIns/browserArchive';
import { createBrowserDatabase } from '../standIns/browserDatabase';
import { createBrowserFiles } from '../standIns/browserFiles';
import { createBrowserFonts } from '../standIns/browserFonts';
import { createBrowserImages } from '../standIns/browserImages';
import { createBrowserPicker } from '../standIns/browserPicker';
import { createBrowserSharing } from '../standIns/browserSharing';
import { createBrowserText } from '../standIns/browserText';
import { createInlineWorker } from '../standIns/inlineWorker';
import { createMemoryNotifications } from '../standIns/memoryNotifications';
import { createMemoryWidget } from '../standIns/memoryWidget';
import { createPhoneConditions } from '../standIns/phoneConditions';
import { createBrowserBilling } from './browserBilling';
import { createFaultyServices } from './launchFaults';
import { announceStandIns } from './standInEvents';

/** Hands `App` the real services that work in a browser, and stand-ins for the others. */
export async function createBrowserApp(): Promise<ComponentType> {
  const parameters = new URLSearchParams(location.search);
  const conditions = createPhoneConditions(parameters);
  const billing = createBrowserBilling(parameters);
  const widget = createMemoryWidget();
  const cache = await createBrowserFiles('cache', conditions);
  const files = await createBrowserFiles('documents', conditions);
  const services: Services = {
    archive: createBrowserArchive(cache, conditions),
    billing,
    cache,
    database: createBrowserDatabase(files),
    device: {
      ...createDeviceService(),
      // Stands for a visit to the system settings in which the user grants both permissions.
      openSystemSettings: async () =>
        conditions.setState({ photoAccess: 'granted', notifications: 'granted' }),
    },
    files,
    fonts: createBrowserFonts(),
    images: createBrowserImages(conditions),
    logger: createLoggerService(files),
    mail: createMailService(),
    notifications: createMemoryNotifications(
      () => conditions.getState().notifications === 'granted',
    ),
    picker: createBrowserPicker(conditions),
    sharing: createBrowserSharing(),
    storage: AsyncStorage,
    text: createBrowserText(),
    widget,
    worker: createInlineWorker(),
  };
  await seedJournal(services, Number(parameters.get('entryCount')));
  Object.assign(services, createFaultyServices(services, parameters.get('launchFault')));

  announceStandIns({ billing, conditions, widget });

  return function BrowserApp() {
    return <App services={services} />;
  };
}
