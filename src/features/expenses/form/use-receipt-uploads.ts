import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { api } from '@/api/client';
import type { PickedFile } from '@/device/device';

import type { ClaimFormValues } from './form-values';

/** In progress unless it has an `error`. */
export interface ReceiptUpload {
  file: PickedFile;
  fraction: number;
  error?: unknown;
}

export interface ReceiptUploads {
  uploadsByItemKey: Record<string, ReceiptUpload | undefined>;
  startUpload(itemKey: string, file: PickedFile): void;
}

/** Uploads receipts concurrently and writes each result to its item in `form`, if that item still exists. */
export function useReceiptUploads(form: UseFormReturn<ClaimFormValues>): ReceiptUploads {
  const [uploadsByItemKey, setUploadsByItemKey] = useState<ReceiptUploads['uploadsByItemKey']>({});

  async function uploadReceipt(itemKey: string, file: PickedFile): Promise<void> {
    const setUpload = (upload: ReceiptUpload | undefined): void =>
      setUploadsByItemKey((uploads) => ({ ...uploads, [itemKey]: upload }));
    let isSettled = false;
    setUpload({ file, fraction: 0 });
    try {
      const receipt = await api.upload('/receipts', {
        file: file.formValue,
        // Progress events are throttled, so one can arrive after the request has settled.
        onProgress: (fraction) => isSettled || setUpload({ file, fraction }),
      });
      const index = form.getValues('items').findIndex((item) => item.itemKey === itemKey);
      if (index >= 0) {
        form.setValue(`items.${index}.receipt`, receipt);
        form.setValue(`items.${index}.receipt_id`, receipt.id, { shouldDirty: true });
        form.clearErrors(`items.${index}.receipt_id`);
      }
      setUpload(undefined);
    } catch (error) {
      setUpload({ file, fraction: 0, error });
    } finally {
      isSettled = true;
    }
  }

  return { uploadsByItemKey, startUpload: (itemKey, file) => void uploadReceipt(itemKey, file) };
}
