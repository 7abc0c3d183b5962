import { create } from 'axios';

import { createStore } from '@/stores/store';
import type { Billing } from '@/types/billing';
import type { Device } from '@/types/device';

import { TOOLS_URL } from './addresses';

const CUSTOMER_KEY = 'dev-store-customer';

const store = create({ baseURL: `${TOOLS_URL}/store`, timeout: 10_000 });

/** Each install is a customer of its own, as if it had its own store account. */
async function identifyCustomer({ storage, randomUuid }: Device): Promise<string> {
  const known = await storage.getItem(CUSTOMER_KEY);
  if (known) return known;
  const customer = randomUuid();
  await storage.setItem(CUSTOMER_KEY, customer);
  return customer;
}

function createBilling(device: Device): Billing {
  let customer: Promise<string> | undefined;
  async function ask<T>(path: string, fields = {}): Promise<T> {
    customer ??= identifyCustomer(device);
    const body = { customer: await customer, region: device.region(), ...fields };
    return (await store.post<T>(path, body)).data;
  }
  return {
    getPlans: () => ask('plans'),
    purchase: (planId) => ask('purchase', { planId }),
    restore: () => ask('entitlement'),
    getEntitlement: () => ask('entitlement'),
  };
}

/** Gives the device the dev store's billing, and the region chosen on its panel, if any. */
export function withDevStore(device: Device): Device {
  const chosenRegion = createStore('');
  const readPanel = () =>
    store.get<{ region: string }>('switches').then(
      ({ data }) => chosenRegion.set(data.region),
      // Offline, the last region stands.
      () => {},
    );
  void readPanel();
  device.onResume(readPanel);

  return {
    ...device,
    billing: createBilling(device),
    region: () => chosenRegion.get() || device.region(),
    // A new region reaches the app as it would on a phone: with a return from the system settings.
    onResume(listener) {
      const stops = [device.onResume(listener), chosenRegion.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
