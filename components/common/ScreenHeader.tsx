import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TOUCH_TARGET_SIZE } from '@/constants/spacing';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';

type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
  /** Omits the background, for a screen that is a `Gradient` itself. */
  isTransparent?: boolean;
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  trailing,
  isTransparent = false,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const Background = isTransparent ? View : Gradient;
  const titleSize = onBack || onClose ? 'subtitle' : 'title';

  return (
    <Background style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        <View style={styles.titles}>
          {title ? (
            <AppText role="heading" size={titleSize} weight="semiBold" color="onHeader">
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText size="small" color="onHeaderSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </Background>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  titles: { flex: 1 },
});
