import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  textSizes,
  type FontWeight,
  type TextSize,
} from '@/constants/fonts';
import { useTheme } from '@/hooks/common/useTheme';

export type AppTextProps = TextProps & {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxScale = Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / textSizes[size].fontSize);

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        textSizes[size],
        { fontFamily: fontFamilies[weight], color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
