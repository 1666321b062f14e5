import { join } from 'node:path';
import sharp from 'sharp';
import { root } from './run.mjs';

const asset = (name) => join(root, 'assets', name);

// The mark keeps to the middle that Android's masks leave; the square icon is cropped closer.
const icon = (size) =>
  sharp(asset('mark.svg'), { density: 144 })
    .extract({ left: 280, top: 280, width: 1488, height: 1488 })
    .resize(size)
    .flatten({ background: '#2D3748' });

await sharp(asset('mark.svg')).toFile(asset('mark.png'));
await icon(1024).toFile(asset('icon.png'));
await icon(96).toFile(asset('favicon.png'));
