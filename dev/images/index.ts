import path from 'node:path';

export type LogoName = 'northgate' | 'cedar' | 'harbor' | 'wide' | 'tall' | 'transparent';
export type PhotoName = 'maya' | 'daniel' | 'priya' | 'priya-new' | 'amara';

export function getLogoPath(name: LogoName): string {
  return path.join(__dirname, 'logos', `${name}.png`);
}

export function getPhotoPath(name: PhotoName): string {
  return path.join(__dirname, 'photos', `${name}.jpg`);
}
