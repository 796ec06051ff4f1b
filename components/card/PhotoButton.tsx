import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';

import { MAX_CARD_FONT_SCALE } from './cardLayout';

type PhotoButtonProps = { label: string; onPress: () => void };

/** With large text it shows only its icon, which leaves room for the title beside it. */
export function PhotoButton({ label, onPress }: PhotoButtonProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const buttonProps = { label, icon: 'camera-outline', onPress } as const;

  return fontScale > MAX_CARD_FONT_SCALE ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button variant="translucent" isCompact {...buttonProps} />
  );
}
