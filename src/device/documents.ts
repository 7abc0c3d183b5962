import type { Documents } from '@/types/documents';

export const phoneDocuments: Documents = {};
