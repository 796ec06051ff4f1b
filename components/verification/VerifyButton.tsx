import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';

const MIN_WIDTH_FOR_LABEL = 300;

/** With large text, an arrow replaces the label so that the field can show a whole ID. */
export function VerifyButton({ onPress }: { onPress: () => void }): ReactElement {
  const { width, fontScale } = useWindowDimensions();

  if (width / fontScale >= MIN_WIDTH_FOR_LABEL) return <Button label="Verify" onPress={onPress} />;
  return (
    <IconButton
      icon="arrow-forward"
      label="Verify"
      color="onPrimary"
      background="primary"
      onPress={onPress}
    />
  );
}
