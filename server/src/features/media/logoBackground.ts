import sharp from 'sharp';

const BACKGROUND_COLOR = '#1e2b6b';
const PADDING_RATIO = 0.1;
const MIN_VISIBLE_ALPHA = 128;
const MIN_WHITE_LUMINANCE = 230;

function isMostlyWhite(luminances: Uint8Array): boolean {
  const whiteCount = luminances.filter((luminance) => luminance >= MIN_WHITE_LUMINANCE).length;
  return whiteCount > luminances.length / 2;
}

/** A white shape with a dark outline is visible on white, so the outline must be white too. */
async function isWhiteOnTransparent(png: Buffer): Promise<boolean> {
  const alphas = await sharp(png).ensureAlpha().extractChannel('alpha').raw().toBuffer();
  const luminances = await sharp(png).removeAlpha().greyscale().raw().toBuffer();
  const isVisible = Array.from(alphas, (alpha) => alpha >= MIN_VISIBLE_ALPHA);

  const shape = luminances.filter((_, index) => isVisible[index]);
  const outline = luminances.filter(
    (_, index) => isVisible[index] && isVisible[index - 1] === false,
  );
  return isMostlyWhite(shape) && isMostlyWhite(outline);
}

/** Every client draws a logo on white, so a white logo is centered on a navy square. */
export async function addBackgroundToWhiteLogo(png: Buffer): Promise<Buffer> {
  if (!(await isWhiteOnTransparent(png))) return png;

  const { width, height } = await sharp(png).metadata();
  const sidePixels = Math.max(width, height);
  const padding = Math.floor(sidePixels * PADDING_RATIO);
  const innerSidePixels = sidePixels - 2 * padding;
  const background = BACKGROUND_COLOR;
  return sharp(png)
    .flatten({ background })
    .resize(innerSidePixels, innerSidePixels, { fit: 'contain', background })
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background })
    .png()
    .toBuffer();
}
