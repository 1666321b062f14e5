import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { CACHE, phone, putFile } from './phone';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const ENDINGS = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

function decode(uri) {
  const asset = phone.library.assets.find(({ id }) => id === uri);
  if (asset) return { width: 3024, height: 4032 };
  return JSON.parse(Buffer.from(phone.files.get(uri)).toString());
}

function sharedObject(members) {
  phone.liveImageObjects++;
  return { ...members, release: () => phone.liveImageObjects-- };
}

function imageRef(size) {
  return sharedObject({
    ...size,
    async saveAsync({ format = 'jpeg' } = {}) {
      const uri = `${CACHE}/ImageManipulator/${randomUUID()}.${format}`;
      const whole = Buffer.concat([
        Buffer.from(JSON.stringify({ ...size, uri })),
        Buffer.from(ENDINGS[format]),
      ]);
      if (whole.length > phone.room && Platform.OS === 'ios') throw new Error('Writing the image failed');
      // Android does not notice a full disk.
      const written = whole.subarray(0, phone.room);
      phone.room -= written.length;
      putFile(uri, written);
      return { uri, ...size };
    },
  });
}

export const ImageManipulator = {
  manipulate(uri) {
    let size;
    return sharedObject({
      // It enlarges and stretches as it is told.
      resize: (wanted) => (size = wanted),
      renderAsync: async () => imageRef({ ...decode(uri), ...size }),
    });
  },
};
