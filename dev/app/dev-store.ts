import type { Device } from '@/types/device';

export function withDevStore(device: Device): Device {
  return device;
}
