import type { ReactElement } from 'react';

import { radii } from '@/constants/spacing';
import { useImageLoad } from '@/hooks/common/useImageLoad';
import { useTheme } from '@/hooks/common/useTheme';

import { InitialsImage } from './InitialsImage';

type CompanyLogoProps = { name: string; logoUrl: string | null; size?: number };

export function CompanyLogo({ name, logoUrl, size = 44 }: CompanyLogoProps): ReactElement {
  const { colors } = useTheme();
  const load = useImageLoad(logoUrl);

  return (
    <InitialsImage
      name={name}
      url={logoUrl}
      load={load}
      label={`${name} logo`}
      size={size}
      borderRadius={radii.tile}
      contentFit="contain"
      cachePolicy="memory-disk"
      // White in both themes, because transparent logos are designed for a light background.
      imageFrameStyle={{
        padding: size * 0.1,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.white,
      }}
    />
  );
}
