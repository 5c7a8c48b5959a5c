import type { DownloadedFile } from '@/device/device';

/** Below the engine's limit on the number of arguments of one call. */
const CHUNK_BYTE_COUNT = 8192;

export function encodeDataUri({ mimeType, bytes }: Pick<DownloadedFile, 'mimeType' | 'bytes'>): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return `data:${mimeType};base64,${btoa(chunks.join(''))}`;
}
