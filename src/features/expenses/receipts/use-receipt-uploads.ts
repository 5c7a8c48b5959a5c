import { useRef, useState } from 'react';

import { api } from '@/api/client';
import type { InboxReceipt } from '@/api/schema';
import type { PickedFile } from '@/device/device';

/** Waiting or in progress unless it has an `error`. */
export interface ReceiptUpload {
  file: PickedFile;
  fraction: number;
  error?: unknown;
}

export interface ReceiptUploads {
  uploadsByKey: Record<string, ReceiptUpload | undefined>;
  startUpload(key: string, file: PickedFile): void;
  dismissUpload(key: string): void;
}

/** Uploads one file at a time, so that on a weak signal each has the whole of its timeout. */
export function useReceiptUploads(
  onUploaded: (key: string, receipt: InboxReceipt) => unknown,
): ReceiptUploads {
  const [uploadsByKey, setUploadsByKey] = useState<ReceiptUploads['uploadsByKey']>({});
  const lastUpload = useRef(Promise.resolve());

  function setUpload(key: string, upload: ReceiptUpload | undefined): void {
    setUploadsByKey((uploads) => ({ ...uploads, [key]: upload }));
  }

  async function uploadReceipt(key: string, file: PickedFile): Promise<void> {
    let isSettled = false;
    try {
      const receipt = await api.upload('/receipts', {
        file: file.formValue,
        // Progress events are throttled, so one can arrive after the request has settled.
        onProgress: (fraction) => isSettled || setUpload(key, { file, fraction }),
      });
      await onUploaded(key, receipt);
      setUpload(key, undefined);
    } catch (error) {
      setUpload(key, { file, fraction: 0, error });
    } finally {
      isSettled = true;
    }
  }

  return {
    uploadsByKey,
    startUpload(key, file) {
      setUpload(key, { file, fraction: 0 });
      lastUpload.current = lastUpload.current.then(() => uploadReceipt(key, file));
    },
    dismissUpload: (key) => setUpload(key, undefined),
  };
}

export function isInProgress(upload: ReceiptUpload | undefined): boolean {
  return upload !== undefined && !upload.error;
}
