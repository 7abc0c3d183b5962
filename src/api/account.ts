import { deletionStatusSchema, userSchema, type AccountChange } from '@glosa/core/account';
import { newSessionSchema, type SignInGrant } from '@glosa/core/auth';
import { premiumStatusSchema, type EntitlementReport } from '@glosa/core/premium';
import { z } from 'zod';

import { noContentSchema, type ApiClient } from './client';

export const reachServer = (api: ApiClient) => api.request(z.object({}), { url: '/health' });

export const openSession = (api: ApiClient, data: SignInGrant) =>
  api.request(newSessionSchema, { method: 'POST', url: '/auth/session', data });

export const revokeSession = (api: ApiClient) =>
  api.request(noContentSchema, { method: 'DELETE', url: '/auth/session' });

export const changeAccount = (api: ApiClient, data: AccountChange) =>
  api.request(userSchema, { method: 'PATCH', url: '/account', data });

export const deleteAccount = (api: ApiClient) =>
  api.request(noContentSchema, { method: 'DELETE', url: '/account' });

export const isAccountDeleted = async (api: ApiClient, userId: string) =>
  (await api.request(deletionStatusSchema, { url: '/account/deleted', params: { userId } }))
    .deleted;

export const reportEntitlement = (api: ApiClient, data: EntitlementReport) =>
  api.request(premiumStatusSchema, { method: 'POST', url: '/entitlement', data });
