import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { OverlayModal } from './OverlayModal';

const SLIDE_IN_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: 320 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: '260ms',
  animationTimingFunction: 'ease-out',
};

export type BottomSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
};

/** Returns a ref for a scroll view whose last field and buttons must stay above the keyboard. */
function useScrollToEndOnKeyboard(): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return scrollRef;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useScrollToEndOnKeyboard();

  return (
    <OverlayModal label={title} isVisible={isVisible} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface },
            !isMotionReduced && SLIDE_IN_ANIMATION,
          ]}
        >
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {icon && <IconCircle icon={icon} tone={tone} />}
            <AppText role="heading" size="title" weight="semiBold">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.md, padding: spacing.xl },
});
