import { Platform } from 'react-native';

import { createDeviceService } from './device.service';

jest.mock('expo-device', () => ({ osName: 'POCO/vayu_eea/vayu:11/RKQ1:user/release-keys' }));

test('reports Android instead of the build fingerprint as osName', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createDeviceService().getInfo().osName).toBe('Android');
});
