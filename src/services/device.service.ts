import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { selectionAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

export interface DeviceInfo {
  appVersion: string;
  osName: string;
  osVersion: string;
  modelName: string;
  supportAddress: string;
}

export interface DeviceService {
  getInfo(): DeviceInfo;
  createId(): string;
  openSystemSettings(): Promise<void>;
  playHapticTick(): Promise<void>;
}

const UNKNOWN_VALUE = 'Unknown';

export function createDeviceService(): DeviceService {
  return {
    getInfo: () => ({
      appVersion: Constants.expoConfig?.version ?? UNKNOWN_VALUE,
      // On some Android devices `Device.osName` is a build fingerprint.
      osName: Platform.OS === 'android' ? 'Android' : (Device.osName ?? UNKNOWN_VALUE),
      osVersion: Device.osVersion ?? UNKNOWN_VALUE,
      modelName: Device.modelName ?? UNKNOWN_VALUE,
      supportAddress: Constants.expoConfig?.extra?.supportAddress,
    }),
    createId: randomUUID,
    openSystemSettings: openSettings,
    playHapticTick: selectionAsync,
  };
}
