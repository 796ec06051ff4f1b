import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MAX_FONT_SCALE } from '@/constants/fonts';
import { radii, spacing } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type NoticeProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces `message` to screen readers when it appears. */
  isAlert?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Notice({
  message,
  tone = 'primary',
  icon = 'alert-circle-outline',
  isAlert = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <AppText
          size="small"
          weight="medium"
          color={tone}
          maxFontSizeMultiplier={maxFontScale}
          role={isAlert ? 'alert' : undefined}
        >
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.tile },
  content: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
