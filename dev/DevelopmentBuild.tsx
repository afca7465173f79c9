import type { ReactElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/services/createNativeServices';

import { createFakeBilling } from './fakeBilling';

const services = createNativeServices(createFakeBilling());

export function DevelopmentBuild(): ReactElement {
  return <App services={services} />;
}
