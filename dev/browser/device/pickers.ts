import type { Pickers } from '../../../src/device/pickers';
import { chooseFiles } from '../chooseFiles';
import { importFiles } from './importFiles';

const JPEG_QUALITY = 0.9;

/** Drops location data, as the phone's photo picker does. */
async function reencodePhoto(photo: File): Promise<File> {
  const bitmap = await createImageBitmap(photo);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const { name, type } = photo;
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return new File([blob], name, { type });
}

export const pickers: Pickers = {
  pickFiles: async () => importFiles(await chooseFiles()),
  pickPhotos: async () =>
    importFiles(await chooseFiles('image/jpeg,image/png'), reencodePhoto),
};
