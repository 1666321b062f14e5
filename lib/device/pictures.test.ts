import { Platform } from 'react-native';
import { NoSpaceError } from '@/lib/basics/faults';
import { CACHE, phone, putFile } from '@/test/doubles/phone';
import { setTimeZone } from '@/test/support/clock';
import { valueOf } from '@/test/support/diaries';
import { cameraRoll } from './cameraRoll';
import { encodeImage } from './encodeImage';
import { picker } from './picker';

describe('the picker', () => {
  test('calls the camera denied only after a real denial', async () => {
    phone.camera.answer = 'denied';
    expect(await picker.isCameraDenied()).toBe(false);
    expect(valueOf(await picker.takePhoto())).toEqual([]);
    expect(await picker.isCameraDenied()).toBe(true);
  });

  test('asks again after a permission for one time only has lapsed', async () => {
    await picker.takePhoto();
    phone.camera.status = 'lapsed';
    expect(await picker.isCameraDenied()).toBe(false);
    phone.picks.push({});
    expect(valueOf(await picker.takePhoto())).toHaveLength(1);
  });

  test('says so when there is no camera app', async () => {
    phone.camera.exists = false;
    expect((await picker.takePhoto()).reason).toMatch(/camera gave no photo/);
  });

  test('reads a library photo’s date without asking for any permission', async () => {
    phone.picks.push({ exif: { DateTimeOriginal: '2027:01:04 12:25:10', GPSLatitude: 60 } });
    expect(valueOf(await picker.chooseImages())).toMatchObject([{ takenAt: '2027-01-04T12:25:10+09:00' }]);
    expect([phone.camera.status, phone.library.access]).toEqual(['undetermined', 'undetermined']);
  });

  test('answers a double tap with one photo', async () => {
    phone.picks.push({}, {});
    const answers = await Promise.all([picker.chooseImages(), picker.chooseImages()]);
    expect(answers.map((answer) => answer.value.length)).toEqual([1, 0]);
  });
});

describe('the encoder', () => {
  const sizesOf = async (width, height) => {
    putFile(`${CACHE}/in`, JSON.stringify({ width, height }));
    return (await encodeImage(`${CACHE}/in`, 'jpeg', [1600, 400])).map(
      (image) => `${image.width}×${image.height}`,
    );
  };
  afterEach(() => expect([phone.liveImageObjects, phone.files.size]).toEqual([0, 1]));

  test('shrinks to each longest side, never enlarges, and keeps a pixel of the other side', async () => {
    expect(await sizesOf(3024, 4032)).toEqual(['1200×1600', '300×400']);
    expect(await sizesOf(348, 348)).toEqual(['348×348', '348×348']);
    expect(await sizesOf(9000, 2)).toEqual(['1600×1', '400×1']);
  });

  test('never hands on a file that a full disk has cut short', async () => {
    Object.assign(phone, { room: 5, reportedRoom: Platform.OS === 'android' ? 1e9 : undefined });
    await expect(sizesOf(800, 600)).rejects.toThrow(NoSpaceError);
  });
});

describe('the camera roll', () => {
  const at = (id, time, fields) => ({ id, creationTime: Date.parse(time), ...fields });
  const idsOn = async (day) => (await cameraRoll.photosOn(day)).map((photo) => photo.assetId);

  test.each(['all', 'limited', 'denied'])('asks once, and reports %s access', async (answer) => {
    phone.library.answer = answer;
    expect(await cameraRoll.access()).toBe(answer);
  });

  test('reports a build that cannot have the permission', async () => {
    phone.library.access = 'unavailable';
    expect(await cameraRoll.access()).toBe('unavailable');
  });

  test('lists images from local midnight to the next, oldest first, on a day of 25 hours too', async () => {
    setTimeZone('Europe/Oslo');
    phone.library.access = 'all';
    phone.library.assets = [
      at('ph://last/L0/001', '2026-10-25T23:59:59+01:00'),
      at('content://media/external/images/media/first', '2026-10-25T00:00:00+02:00'),
      at('before', '2026-10-24T23:59:59+02:00'),
      at('after', '2026-10-26T00:00:00+01:00'),
      at('film', '2026-10-25T12:00:00+01:00', { mediaType: 'video' }),
    ];
    expect(await idsOn('2026-10-25')).toEqual(['first', 'last/L0/001']);
  });

  test('on Android, files an image with no taken date under its file’s date', async () => {
    const modificationTime = Date.parse('2027-01-04T10:00:00+09:00');
    phone.library.access = 'all';
    phone.library.assets = [
      { id: 'download', creationTime: null, modificationTime },
      at('edited that day', '2026-05-05T10:00:00+09:00', { modificationTime }),
    ];
    expect(await idsOn('2027-01-04')).toEqual(Platform.OS === 'android' ? ['download'] : []);
  });
});
