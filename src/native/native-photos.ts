import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedFile } from '@/device/device';

import { createPickedFile } from './native-files';

/** A long till receipt stays legible at this length. */
const MAX_EDGE_PIXELS = 3000;
const JPEG_QUALITY = 0.8;

/** Downsamples the image at `uri` while decoding it, and saves it as a JPEG. */
export async function convertToJpeg(uri: string): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_EDGE_PIXELS, maxHeight: MAX_EDGE_PIXELS });
  const image = await context.renderAsync().finally(() => context.release());
  const jpeg = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return createPickedFile(jpeg.uri, 'photo.jpg', 'image/jpeg');
}

/** The system picker runs outside the app, so it needs no permission. */
export async function pickPhoto(): Promise<PickedFile | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return asset ? convertToJpeg(asset.uri) : null;
}
