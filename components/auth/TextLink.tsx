import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '@/constants/spacing';

type TextLinkProps = {
  /** A question that `label` answers. */
  prompt?: string;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function TextLink({ prompt, label, onPress, style }: TextLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed, style]}
    >
      <AppText size="small" color="textSecondary" align="center">
        {prompt && `${prompt} `}
        <AppText size="small" weight="semiBold" color="primary" align="center">
          {label}
        </AppText>
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
