import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import { requirePlayBillingModule, requireStoreKitModule } from '../../../modules/native-billing';
import type { BillingService } from '../billing.service';
import type { LoggerService } from '../logger.service';
import { createAppStoreBilling } from './appStoreBilling';
import { createPlayBilling } from './playBilling';

export function createBillingService(logError: LoggerService['logError']): BillingService {
  if (Platform.OS === 'ios') return createAppStoreBilling(requireStoreKitModule());
  return createPlayBilling({
    client: requirePlayBillingModule(),
    storage: AsyncStorage,
    openUrl: (url) => Linking.openURL(url),
    logError,
  });
}
