import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { inlineTouchTarget, PRESSED_OPACITY, spacing } from '@/constants/spacing';
import { useDependencies } from '@/hooks/useDependencies';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';

export function WebsiteLink({ website }: { website: string }): ReactElement {
  const { device } = useDependencies();
  // A toast would be drawn behind the sheet that can contain this link.
  const [error, setError] = useState<string>();

  function openWebsite(): void {
    setError(undefined);
    device.openUrl(website).catch(() => setError("This phone couldn't open the website."));
  }

  return (
    <>
      <Pressable
        role="link"
        onPress={openWebsite}
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <AppText size="small" weight="medium" color="primary">
          Open website
        </AppText>
        <Icon name="open-outline" size={16} color="primary" />
      </Pressable>
      <FieldMessage error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    ...inlineTouchTarget,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
