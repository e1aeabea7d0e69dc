import { z } from 'zod';

import { createId, type RandomSource } from '../../domain/ids';
import type { AccountStorage } from './accountStorage';
import { openPersistentMap } from './persistentMap';

const FORMAT_VERSION = 1;
const DEVICE_KEY = 'current';
const deviceSchema = z.object({ formatVersion: z.int(), deviceId: z.string() });

/** Returns the id of this account on this device, creating it with the store on first use. */
export async function loadDeviceId(storage: AccountStorage, random: RandomSource): Promise<string> {
  const devices = await openPersistentMap(storage, 'device', deviceSchema);
  const device = devices.values.get(DEVICE_KEY);
  if (device && device.formatVersion > FORMAT_VERSION) {
    throw new RangeError(
      `Stored formatVersion ${device.formatVersion} is newer than ${FORMAT_VERSION}`,
    );
  }
  if (device) return device.deviceId;

  const deviceId = createId(random);
  devices.set(DEVICE_KEY, { formatVersion: FORMAT_VERSION, deviceId });
  await devices.flush();
  return deviceId;
}
