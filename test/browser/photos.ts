import sharp from 'sharp';
import { SCENES } from '@/dev/demo/scenes';

/** A drawn JPEG for a file chooser. `taken` is EXIF's "2027:01:04 08:12:00". */
export async function jpegFile(scene = 'latte', taken) {
  const image = sharp(Buffer.from(SCENES[scene])).jpeg();
  const buffer = await (taken ? image.withExif({ IFD2: { DateTimeOriginal: taken } }) : image).toBuffer();
  return { name: `${scene} ${taken?.replaceAll(':', '') ?? ''}.jpg`, mimeType: 'image/jpeg', buffer };
}
