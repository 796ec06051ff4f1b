import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { radii } from '@/constants/spacing';
import { useImageLoad } from '@/hooks/common/useImageLoad';

import { InitialsImage } from './InitialsImage';

type AvatarProps = {
  name: string;
  photoUrl: string | null;
  size: number;
  shape?: 'circle' | 'square';
  /** Defaults to `none`, so that another person's photo is never stored on the phone. */
  cachePolicy?: ImageProps['cachePolicy'];
};

export function Avatar({
  name,
  photoUrl,
  shape = 'square',
  cachePolicy = 'none',
  ...imageProps
}: AvatarProps): ReactElement {
  const load = useImageLoad(photoUrl);

  return (
    <InitialsImage
      name={name}
      url={photoUrl}
      load={load}
      label={`Photo of ${name}`}
      borderRadius={shape === 'circle' ? radii.pill : radii.card}
      contentFit="cover"
      cachePolicy={cachePolicy}
      {...imageProps}
    />
  );
}
