import { fitWithin } from '@/lib/basics/size';
import type { EncodedImage, ImageEncoder } from '@/lib/ports/pictures';

// In a browser expo-image-manipulator resamples pixel by pixel in JavaScript, which would freeze the keypad.
export const encodeImage: ImageEncoder = async (uri, format, longestSides) => {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    let source: ImageBitmap | OffscreenCanvas = original;
    const encoded: EncodedImage[] = [];
    for (const side of longestSides) {
      const { width, height } = fitWithin(original, side);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(source, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.82 });
      encoded.push({ bytes: new Uint8Array(await blob.arrayBuffer()), width, height });
      source = canvas;
    }
    return encoded;
  } finally {
    original.close();
  }
};
