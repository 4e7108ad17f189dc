import { defaultServerAddress } from '@/src/platform/address';
import { secretStore } from '@/src/platform/secrets';
import { deviceStorage } from '@/src/platform/storage';
import { httpTransport } from '@/src/services/transport';
import type { Device } from './session';

/** The phone, or browser, that the app is running on. */
export function thisDevice(): Device {
  return {
    store: deviceStorage,
    secrets: secretStore,
    transport: httpTransport,
    phoneTime: () => Date.now(),
    defaultAddress: defaultServerAddress(),
  };
}
