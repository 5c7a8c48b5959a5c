import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { DownloadedFile, PickedFile, RemoteFile } from '@/device/device';

/** File systems allow 255 bytes, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_FILE_NAME_LENGTH = 85;

export function createPickedFile(
  uri: string,
  name: string,
  mimeType = 'application/octet-stream',
): PickedFile {
  return { name, formValue: { uri, name, type: mimeType } as unknown as Blob };
}

export async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const asset = (await DocumentPicker.getDocumentAsync({ type: mimeTypes })).assets?.[0];
  return asset ? createPickedFile(asset.uri, asset.name, asset.mimeType) : null;
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => createPickedFile(uri, name, mimeType));
}

/** `name` can contain a company's name, which must not act as a path or a URL. A long one keeps its end. */
function sanitizeFileName(name: string): string {
  return name
    .replace(/[/\\:#?%]/g, '-')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^[\uDC00-\uDFFF]/, '');
}

export async function shareFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const file = new File(Paths.cache, sanitizeFileName(name));
  file.create({ overwrite: true });
  await file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType });
}

export async function shareRemoteFile({ name, mimeType, url, headers }: RemoteFile): Promise<void> {
  const file = new File(Paths.cache, sanitizeFileName(name));
  if (file.exists) file.delete();
  // On Android a task waits 60 s for the first byte, and `File.downloadFileAsync` only 10 s.
  await File.createDownloadTask(url, file, { headers }).downloadAsync();
  await Sharing.shareAsync(file.uri, { mimeType });
}
