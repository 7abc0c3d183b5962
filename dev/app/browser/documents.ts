import type { Documents } from '@/types/documents';

export const browserDocuments: Documents = {};
