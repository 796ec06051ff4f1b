import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

const MAX_DOT_COUNT = 8;

type CardPagerProps = { count: number; selectedIndex: number; onSelect: (index: number) => void };

/** The buttons replace the swipe for screen readers. They wrap around, so neither loses focus. */
export function CardPager({ count, selectedIndex, onSelect }: CardPagerProps): ReactElement {
  const { colors } = useTheme();
  const position = `${selectedIndex + 1} of ${count}`;
  const dotStyle = { width: spacing.sm, backgroundColor: colors.inputBorder };
  const selectedDotStyle = { width: spacing.xl, backgroundColor: colors.accent };

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous card"
        color="onHeaderSecondary"
        background="transparent"
        onPress={() => onSelect((selectedIndex + count - 1) % count)}
      />
      <View accessible role="img" aria-label={`Card ${position}`} style={styles.row}>
        {count > MAX_DOT_COUNT ? (
          <AppText size="small" weight="medium" color="onHeader">
            {position}
          </AppText>
        ) : (
          Array.from({ length: count }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index === selectedIndex ? selectedDotStyle : dotStyle]}
            />
          ))
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next card"
        color="onHeaderSecondary"
        background="transparent"
        onPress={() => onSelect((selectedIndex + 1) % count)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  dot: { height: spacing.sm, borderRadius: radii.pill },
});
