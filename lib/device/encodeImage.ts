import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { NoSpaceError } from '@/lib/basics/faults';
import { fitWithin } from '@/lib/basics/size';
import type { EncodedImage, ImageEncoder } from '@/lib/ports/pictures';
import { withRoomFor } from './space';

const FORMATS = {
  jpeg: { options: { format: SaveFormat.JPEG, compress: 0.82 }, ending: [0xff, 0xd9] },
  png: { options: { format: SaveFormat.PNG }, ending: [0xae, 0x42, 0x60, 0x82] },
};

async function bytesOf(image: ImageRef, format: keyof typeof FORMATS): Promise<EncodedImage> {
  const { options, ending } = FORMATS[format];
  const { uri, width, height } = await withRoomFor(image.width * image.height, () =>
    image.saveAsync(options),
  );
  const file = new File(uri);
  const bytes = await file.bytes().finally(() => file.delete());
  // Android reports success even when a full disk has cut the file short.
  if (bytes.subarray(-ending.length).join() !== ending.join()) throw new NoSpaceError();
  return { bytes, width, height };
}

export const encodeImage: ImageEncoder = async (uri, format, longestSides) => {
  const context = ImageManipulator.manipulate(uri);
  const rendered: ImageRef[] = [];
  async function render(): Promise<ImageRef> {
    const image = await context.renderAsync();
    rendered.push(image);
    return image;
  }

  try {
    // Only a first render tells the upright size.
    let image = await render();
    const encoded: EncodedImage[] = [];
    for (const side of longestSides) {
      if (Math.max(image.width, image.height) > side) {
        context.resize(fitWithin(image, side));
        image = await render();
      }
      encoded.push(await bytesOf(image, format));
    }
    return encoded;
  } finally {
    rendered.forEach((image) => image.release());
    context.release();
  }
};
