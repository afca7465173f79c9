import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createBillingService } from '@/services/billing.service';
import { createNativeServices } from '@/services/createNativeServices';
import { registerWidgetTask } from '@/widget/registerWidgetTask';

const services = createNativeServices(createBillingService());

registerRootComponent(() => <App services={services} />);
registerWidgetTask();
