import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { applyToSalon, createHairdresser, createSalon, type TestUser } from '../support/builders';
import { snapshotTables } from '../support/database-state';
import { test, updateSalon } from '../support/rental-fixtures';
import { matchFieldError, matchRefusal } from '../support/responses';
import { SAMPLE_PROFILE } from '../support/sample-inputs';

const NOT_FOUND = matchRefusal(404, 'not_found');

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'black' } });
}

const JPEG = await createImage().jpeg().toBuffer();

async function uploadPhoto(user: TestUser, path: string, content = JPEG): Promise<string> {
  return (await requireSuccess(user.post(path, content))).url;
}

async function setResumePhoto(hairdresser: TestUser, content = JPEG) {
  const photoUrl = await uploadPhoto(hairdresser, '/resume-photos', content);
  await requireSuccess(hairdresser.put('/me/profile', { ...SAMPLE_PROFILE, photoUrl }));
  return photoUrl;
}

async function downloadImage(user: TestUser, url: string) {
  return sharp(await requireSuccess(user.get(url)));
}

describe('processing', () => {
  test.for(['jpeg', 'png', 'webp'] as const)(
    'stores a small %s as a JPEG of the same size',
    async (format, { hairdresser }) => {
      const url = await setResumePhoto(
        hairdresser,
        await createImage().toFormat(format).toBuffer(),
      );

      const image = await downloadImage(hairdresser, url);

      expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 20 });
    },
  );

  test('scales a large photo down and keeps its aspect ratio', async ({ hairdresser }) => {
    const url = await setResumePhoto(hairdresser, await createImage(1200, 1600).jpeg().toBuffer());

    const image = await downloadImage(hairdresser, url);

    expect(await image.metadata()).toMatchObject({ width: 600, height: 800 });
  });

  test('rotates a photo with orientation 6 upright', async ({ hairdresser }) => {
    const whiteOnLeft = createImage(20, 20).extend({ left: 20, background: 'white' });
    const content = await whiteOnLeft.withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const image = await downloadImage(hairdresser, await setResumePhoto(hairdresser, content));

    const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
    const topRightBrightness = data[info.width - 1];
    expect(info).toMatchObject({ width: 20, height: 40 });
    expect(topRightBrightness).toBeGreaterThan(240);
  });

  test('strips GPS tags and all other metadata', async ({ hairdresser }) => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 0/1' };
    const content = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
    expect(await sharp(content).metadata()).toHaveProperty('exif');

    const image = await downloadImage(hairdresser, await setResumePhoto(hairdresser, content));

    const { exif, xmp, iptc, orientation } = await image.metadata();
    expect({ exif, xmp, iptc, orientation }).toEqual({});
  });

  test.for([
    ['text', Buffer.from('not an image'), 422, 'unsupported_image'],
    ['an empty body', Buffer.alloc(0), 422, 'unsupported_image'],
    ['an SVG', Buffer.from('<svg width="9" height="9"></svg>'), 422, 'unsupported_image'],
    ['a truncated JPEG', JPEG.subarray(0, -8), 422, 'unsupported_image'],
    ['more than 10 MiB', Buffer.alloc(10 * 1024 * 1024 + 1), 413, 'payload_too_large'],
    ['JSON', { photo: 'abc' }, 415, 'unsupported_media_type'],
  ] as const)(
    'refuses %s and stores nothing',
    async ([, content, status, code], { server, hairdresser }) => {
      const tablesBefore = await snapshotTables(server);

      const response = await hairdresser.post('/resume-photos', content);

      expect(response).toMatchObject(matchRefusal(status, code));
      expect(await snapshotTables(server)).toEqual(tablesBefore);
    },
  );
});

describe('a résumé photo', () => {
  test('is visible to a salon only after an application to it', async ({
    server,
    salon,
    hairdresser,
  }) => {
    const url = await setResumePhoto(hairdresser);
    await applyToSalon(hairdresser, await createSalon(server));
    expect(await salon.staff.get(url)).toMatchObject(NOT_FOUND);

    await applyToSalon(hairdresser, salon);

    expect(await salon.staff.get(url)).toMatchObject({ status: 200 });
  });

  test('is hidden from other hairdressers', async ({ server, hairdresser }) => {
    const url = await setResumePhoto(await createHairdresser(server));

    expect(await hairdresser.get(url)).toMatchObject(NOT_FOUND);
  });

  test('is hidden from anonymous clients on both photo routes', async ({ server, hairdresser }) => {
    const url = await setResumePhoto(hairdresser);

    expect(await server.anonymous.get(url)).toMatchObject({ status: 401 });
    expect(await server.anonymous.get(url.replace('resume', 'salon'))).toMatchObject(NOT_FOUND);
  });

  test('is never cached', async ({ hairdresser }) => {
    const { headers } = await hairdresser.get(await setResumePhoto(hairdresser));

    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('stays in a snapshot after it is replaced', async ({ server, salon, hairdresser }) => {
    const sentUrl = await setResumePhoto(hairdresser);
    const applicationId = await applyToSalon(hairdresser, salon);

    const laterUrl = await setResumePhoto(hairdresser);
    server.clock.setTime('2027-02-07T09:00:00+09:00');
    await server.runCronJobs();

    const { body } = await salon.staff.get(`/applications/${applicationId}`);
    expect(body.resumeSnapshot.photoUrl).toBe(sentUrl);
    expect(await salon.staff.get(sentUrl)).toMatchObject({ status: 200 });
    expect(await salon.staff.get(laterUrl)).toMatchObject(NOT_FOUND);
  });

  test('cannot be put on the profile of another hairdresser', async ({ server, hairdresser }) => {
    const photoUrl = await setResumePhoto(await createHairdresser(server));

    const response = await hairdresser.put('/me/profile', { ...SAMPLE_PROFILE, photoUrl });

    expect(response).toMatchObject(matchFieldError('photoUrl', 'photo_not_found'));
  });
});

describe('salon photos', () => {
  test('are public and cacheable', async ({ server, salon }) => {
    const { headers } = await server.anonymous.get(await uploadPhoto(salon.staff, '/salon-photos'));

    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test('keep the order that staff chose', async ({ salon, hairdresser }) => {
    const firstUrl = await uploadPhoto(salon.staff, '/salon-photos');
    const secondUrl = await uploadPhoto(salon.staff, '/salon-photos');

    await updateSalon(salon, { photos: [secondUrl, firstUrl] });

    expect((await hairdresser.get(`/salons/${salon.id}`)).body.photos).toEqual([
      secondUrl,
      firstUrl,
    ]);
  });

  test('cannot be used by another salon', async ({ server, salon }) => {
    const url = await uploadPhoto((await createSalon(server)).staff, '/salon-photos');

    const response = await salon.staff.patch(`/salons/${salon.id}`, { photos: [url] });

    expect(response).toMatchObject(matchFieldError('photos', 'photo_not_found'));
  });
});
