import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { DownloadedFile, PickedFile } from './device';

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

export async function shareFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  // The name can contain a company's name, which must not act as a path or a URL.
  const file = new File(Paths.cache, name.replace(/[/\\:#?%]/g, '-'));
  file.create({ overwrite: true });
  await file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType });
}
