import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextSize } from '@/constants/fonts';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  titleSize?: TextSize;
  /** Rendered between `title` and `message`. */
  detail?: ReactNode;
  message?: string;
  isOnGradient?: boolean;
  children?: ReactNode;
};

/** Replaces content that is empty or failed to load. `children` are the next steps. */
export function EmptyState({
  icon,
  title,
  titleSize = 'subtitle',
  detail,
  message,
  isOnGradient = false,
  children,
}: EmptyStateProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  return (
    <View style={[styles.container, isSmallScreen && styles.compact]}>
      <IconCircle
        icon={icon}
        tone={isOnGradient ? 'onHeader' : 'primary'}
        size={isSmallScreen ? 64 : 104}
      />
      <View style={styles.text}>
        <AppText
          role="heading"
          size={isSmallScreen ? 'subtitle' : titleSize}
          weight="semiBold"
          color={isOnGradient ? 'onHeader' : 'text'}
          align="center"
        >
          {title}
        </AppText>
        {detail}
        {message ? (
          <AppText
            size={isSmallScreen ? 'small' : 'body'}
            color={isOnGradient ? 'onHeaderSecondary' : 'textSecondary'}
            align="center"
          >
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.md },
  text: { width: '100%', maxWidth: 330, gap: spacing.sm },
});
