import { EPUB_MIME_TYPE } from '@glosa/core/imports';
import { getDocumentAsync } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';

import type { Documents } from '@/types/documents';

export const phoneDocuments: Documents = {
  async pickEpub() {
    // Many Android file providers do not know the EPUB type.
    const { assets } = await getDocumentAsync({
      type: [EPUB_MIME_TYPE, 'application/octet-stream'],
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      size: asset.size ?? copy.size,
      upload: ({ url, headers, field, signal, onProgress }) =>
        copy.upload(url, {
          headers,
          signal,
          uploadType: UploadType.MULTIPART,
          fieldName: field,
          mimeType: EPUB_MIME_TYPE,
          onProgress: ({ bytesSent, totalBytes }) =>
            onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
        }),
      release() {
        if (copy.exists) copy.delete();
      },
    };
  },
};
