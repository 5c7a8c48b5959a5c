import type { DownloadedFile, PickedFile, RemoteFile } from '@/device/device';

export function pickFiles(mimeTypes: string[], multiple = true): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(),
    multiple,
  });
  return new Promise((resolve) => {
    input.oncancel = input.onchange = () =>
      resolve(Array.from(input.files ?? [], (file) => ({ name: file.name, formValue: file })));
    input.click();
  });
}

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  return (await pickFiles(mimeTypes, false))[0] ?? null;
}

export async function saveFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function saveRemoteFile({ url, headers, ...file }: RemoteFile): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download failed: url=${url} status=${response.status}`);
  await saveFile({ ...file, bytes: new Uint8Array(await response.arrayBuffer()) });
}
