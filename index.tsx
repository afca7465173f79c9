import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createBillingService } from '@/services/billing.service';
import { createNativeServices } from '@/services/createNativeServices';
import { captureUncaughtErrors } from '@/services/logger/captureUncaughtErrors';
import { registerWidgetTask } from '@/widget/registerWidgetTask';

const services = createNativeServices(createBillingService());

captureUncaughtErrors(services.logger);
registerRootComponent(() => <App services={services} />);
registerWidgetTask();
