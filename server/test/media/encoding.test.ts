import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createCompany,
  createImage,
  createUser,
  downloadImage,
  downloadMedia,
  JPEG_IMAGE,
  uploadLogo,
  uploadPhoto,
} from '../support/index.ts';

async function storePhoto(image) {
  const response = await uploadPhoto(await createUser(), await image.toBuffer()).expect(200);
  return downloadImage(response.body.photo_url);
}

/** Returns the corner in which an otherwise black image is white. */
async function findWhiteCorner(image) {
  const pixels = await image.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  const corners = ['northwest', 'northeast', 'southwest', 'southeast'];
  return corners[pixels.indexOf(Math.max(...pixels))];
}

describe('a stored photo', () => {
  it('is a JPEG, whatever the name and type of the upload', async () => {
    const photo = await storePhoto(createImage().png());

    expect((await photo.metadata()).format).toBe('jpeg');
  });

  it.each([
    [1600, 1200, 800, 600],
    [1000, 2000, 400, 800],
    [5000, 5000, 800, 800],
    [300, 200, 300, 200],
  ])('of %i×%i pixels measures %i×%i', async (uploadWidth, uploadHeight, width, height) => {
    const photo = await storePhoto(createImage(uploadWidth, uploadHeight).jpeg());

    expect(await photo.metadata()).toMatchObject({ width, height });
  });

  // Each row stores the same picture: 80×40 pixels, with a white top left corner.
  it.each([
    [1, 80, 40, 'northwest'],
    [2, 80, 40, 'northeast'],
    [3, 80, 40, 'southeast'],
    [4, 80, 40, 'southwest'],
    [5, 40, 80, 'northwest'],
    [6, 40, 80, 'southwest'],
    [7, 40, 80, 'southeast'],
    [8, 40, 80, 'northeast'],
  ])('is upright for EXIF orientation %i', async (orientation, width, height, gravity) => {
    const input = await createImage(20, 20, 'white').png().toBuffer();
    const upload = createImage(width, height, 'black').composite([{ input, gravity }]);

    const photo = await storePhoto(upload.withMetadata({ orientation }).jpeg());

    expect(await photo.metadata()).toMatchObject({ width: 80, height: 40 });
    expect(await findWhiteCorner(photo)).toBe('northwest');
  });

  it('has no location data', async () => {
    const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
    const upload = createImage().withExif({ IFD3: location }).jpeg();

    const photo = await storePhoto(upload);

    expect(await sharp(await upload.toBuffer()).metadata()).toHaveProperty('exif');
    expect(await photo.metadata()).not.toHaveProperty('exif');
  });

  it('omits data that was appended to the upload', async () => {
    const upload = Buffer.concat([JPEG_IMAGE, Buffer.from('appended data')]);
    const { body } = await uploadPhoto(await createUser(), upload);

    const response = await downloadMedia(body.photo_url);

    expect(response.body.includes('appended data')).toBe(false);
  });

  it('is served with no-store and nosniff', async () => {
    const { body } = await uploadPhoto(await createUser());

    const response = await downloadMedia(body.photo_url);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('a stored logo', () => {
  const NAVY = [0x1e, 0x2b, 0x6b, 255];

  function drawRectangle(attributes) {
    const rectangle = `<rect x="20" y="10" width="60" height="30" ${attributes} />`;
    return sharp(Buffer.from(`<svg width="100" height="50">${rectangle}</svg>`));
  }

  async function storeLogo(image) {
    const { admin } = await createCompany();
    const response = await uploadLogo(admin, await image.png().toBuffer()).expect(200);
    return downloadImage(response.body.logo_url);
  }

  async function readCornerPixel(image) {
    return [...(await image.ensureAlpha().raw().toBuffer()).subarray(0, 4)];
  }

  it.each([
    ['is dark', 'fill="teal"'],
    ['is white with a dark outline', 'fill="white" stroke="black" stroke-width="2"'],
    ['is dark with a white outline', 'fill="black" stroke="white" stroke-width="2"'],
    ['is empty', 'fill="none"'],
  ])('keeps its transparency when it %s', async (_description, attributes) => {
    const logo = await storeLogo(drawRectangle(attributes));

    expect((await logo.stats()).isOpaque).toBe(false);
  });

  it.each(['srgb', 'rgb16', 'b-w'])(
    'gets a navy background when it is white on transparent in %s',
    async (colorSpace) => {
      const logo = await storeLogo(drawRectangle('fill="white"').toColorspace(colorSpace));

      expect(await readCornerPixel(logo)).toEqual(NAVY);
    },
  );

  it('keeps an opaque white background', async () => {
    const logo = await storeLogo(createImage(64, 64, 'white').removeAlpha());

    expect(await readCornerPixel(logo)).toEqual([255, 255, 255, 255]);
  });
});
