import type { Change } from '@glosa/core/sync/changes';
import { syncPageSchema, type SyncPage } from '@glosa/core/sync/requests';
import type { AxiosRequestConfig } from 'axios';

import { noContentSchema, type ApiClient } from './client';

function requestFor(change: Change, country: string | null): AxiosRequestConfig {
  const { key, updatedAt } = change;
  const id = encodeURIComponent(key);
  switch (change.kind) {
    case 'add-book':
      return { method: 'POST', url: '/library', params: { country }, data: { id: key, updatedAt } };
    case 'remove-book':
      return { method: 'DELETE', url: `/library/${id}`, params: { updatedAt } };
    case 'set-position': {
      const data = { libraryItemId: key, ...change.position, updatedAt };
      return { method: 'PUT', url: '/position', params: { country }, data };
    }
    case 'set-fact':
      return { method: 'PUT', url: `/facts/${id}`, data: { value: change.value, updatedAt } };
    case 'save-word':
      return {
        method: 'PUT',
        url: `/words/${id}`,
        data: { encounter: change.encounter, updatedAt },
      };
    case 'edit-word':
      return { method: 'PUT', url: `/words/${id}`, data: { edit: change.edit, updatedAt } };
    case 'remove-word':
      return { method: 'DELETE', url: `/words/${id}`, params: { updatedAt } };
    case 'grade-word': {
      const { reviewId, grade } = change;
      const data = { id: reviewId, savedWordId: key, grade, reviewedAt: updatedAt };
      return { method: 'POST', url: '/reviews', data };
    }
    case 'undo-grade': {
      const params = { savedWordId: key, updatedAt };
      return { method: 'DELETE', url: `/reviews/${change.reviewId}`, params };
    }
  }
}

export function createUserDataApi(
  api: ApiClient,
  region: () => string | null,
  signal: AbortSignal,
) {
  return {
    async send(change: Change): Promise<void> {
      await api.request(noContentSchema, { ...requestFor(change, region()), signal });
    },
    pull: (since: number): Promise<SyncPage> =>
      api.request(syncPageSchema, { url: '/sync', params: { since }, signal }),
  };
}

export type UserDataApi = ReturnType<typeof createUserDataApi>;
