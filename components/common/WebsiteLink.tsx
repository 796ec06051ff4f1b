import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';

import { PRESSED_OPACITY, spacing, TOUCH_TARGET_SIZE } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function WebsiteLink({ website }: { website: string }): ReactElement {
  function openWebsite(): void {
    openURL(website).catch(() =>
      Toast.show({ type: 'error', text1: "This phone couldn't open the website." }),
    );
  }

  return (
    <Pressable
      role="link"
      onPress={openWebsite}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText size="small" weight="semiBold" color="primary">
        Open website
      </AppText>
      <Icon name="open-outline" size={16} color="primary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
