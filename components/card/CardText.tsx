import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/common/AppText';

import { MAX_CARD_FONT_SCALE } from './cardLayout';

export function CardText(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_CARD_FONT_SCALE} {...props} />;
}
