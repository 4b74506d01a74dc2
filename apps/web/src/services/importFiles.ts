import { IMAGE_COMPRESSION, type LocalFile } from '@quintet/mobile/src/services';
import { saveTemporaryFile } from './files';

const PORTABLE_IMAGE_TYPES = ['image/jpeg', 'image/png'];
const SMALL_IMAGE_BYTES = 1024 * 1024;

async function encodeJpeg(bitmap: ImageBitmap, scale: number): Promise<Blob> {
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`cannot draw on a canvas of ${width}x${height} pixels`);
  // JPEG has no transparency, and would turn a diagram's transparent background black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: IMAGE_COMPRESSION.quality });
}

async function compressImage(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file);
  try {
    const scale = Math.min(1, IMAGE_COMPRESSION.maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const isSmall = scale === 1 && file.size <= SMALL_IMAGE_BYTES;
    if (isSmall && PORTABLE_IMAGE_TYPES.includes(file.type)) return file;
    const jpeg = await encodeJpeg(bitmap, scale);
    return new File([jpeg], file.name.replace(/(\.\w+)?$/, '.jpg'), { type: jpeg.type });
  } finally {
    bitmap.close();
  }
}

/** An image that the browser cannot decode stays as it is, so that the server names the cause. */
export async function importFiles(originals: File[]): Promise<LocalFile[]> {
  const imported: LocalFile[] = [];
  // One at a time, because a decoded photo takes up to 200 MB.
  for (const original of originals) {
    const isImage = original.type.startsWith('image/');
    const file = isImage ? await compressImage(original).catch(() => original) : original;
    imported.push(saveTemporaryFile(file, file.name));
  }
  return imported;
}
