import { EPUB_MIME_TYPE } from '@glosa/core/imports';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '@/types/documents';

export const browserDocuments: Documents = {
  async pickEpub() {
    const { assets } = await getDocumentAsync({ type: [EPUB_MIME_TYPE, '.epub'], base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      async upload({ url, headers, field, signal, onProgress }) {
        const form = new FormData();
        form.append(field, file);
        const { status, data } = await axios.post<string>(url, form, {
          headers,
          signal,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        });
        return { status, body: data };
      },
      release: () => assets.forEach(({ uri }) => URL.revokeObjectURL(uri)),
    };
  },
};
