import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { TOUCH_TARGET_SIZE } from '@/constants/spacing';

type TextLinkProps = {
  /** A question that `label` answers. */
  prompt?: string;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function TextLink({ prompt, label, onPress, style }: TextLinkProps): ReactElement {
  return (
    <AppPressable onPress={onPress} style={[styles.link, style]}>
      <AppText size="small" color="textSecondary" align="center">
        {prompt && `${prompt} `}
        <AppText size="small" weight="semiBold" color="primary" align="center">
          {label}
        </AppText>
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
