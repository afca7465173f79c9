import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createBillingService } from '@/services/billing/createBillingService';
import { createNativeServices } from '@/services/createNativeServices';
import { captureUncaughtErrors } from '@/services/logger/captureUncaughtErrors';
import { registerWidgetTask } from '@/services/registerWidgetTask';
import { reloadOnLocaleChange } from '@/services/reloadOnLocaleChange';
import type { Services } from '@/services/services';

const billing = createBillingService((operation, error) =>
  services.logger.logError(operation, error),
);
const services: Services = createNativeServices(billing);

captureUncaughtErrors(services.logger);
reloadOnLocaleChange();
registerRootComponent(() => <App services={services} />);
registerWidgetTask(services.logger.logError);
