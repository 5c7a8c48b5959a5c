import type { DownloadedFile, PickedFile } from '@/device/device';

export function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join() });
  return new Promise((resolve) => {
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, formValue: file } : null);
    };
    input.click();
  });
}

export async function saveFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
