import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedFile } from '@/device/device';

import { createPickedFile } from './native-files';

/** An area rather than an edge, so that a long screenshot stays legible. */
const MAX_PIXEL_COUNT = 9_000_000;
const MAX_PHOTO_COUNT = 30;
const JPEG_QUALITY = 0.8;

interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** Downsamples the image while decoding it, and saves it as a JPEG. */
export async function convertToJpeg({ uri, width, height }: ImageFile): Promise<PickedFile> {
  // One limit serves both edges, which the image's orientation may swap. A picker can report a size of 0.
  const elongation = width > 0 && height > 0 ? Math.max(width / height, height / width) : 1;
  const maxEdge = Math.floor(Math.sqrt(MAX_PIXEL_COUNT * elongation));
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
  const image = await context.renderAsync().finally(() => context.release());
  const jpeg = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return createPickedFile(jpeg.uri, 'photo.jpg', 'image/jpeg');
}

/** The system picker runs outside the app, so it needs no permission. */
export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: MAX_PHOTO_COUNT,
  });
  const files = [];
  // In turn, so that only one bitmap is in memory.
  for (const asset of assets ?? []) files.push(await convertToJpeg(asset));
  return files;
}
