import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { CONTROL_HEIGHT, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  // Android's navigation buttons fill their inset, while the iOS home indicator leaves room.
  const insetOverlap = Platform.OS === 'android' ? 0 : spacing.md;
  const paddingBottom = Math.max(insets.bottom - insetOverlap, 0);

  return (
    <View
      testID="tab-bar"
      // A flattened view is not its children's parent, so its role would not apply to them.
      collapsable={false}
      // iOS has no trait for `tablist` or `tab`. It announces the buttons in a `tabbar` as tabs.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarItemStyle,
        } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? 'primary' : 'textSecondary';

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!focused) navigation.navigate(route.name, route.params);
        }

        return (
          <AppPressable
            key={route.key}
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={title}
            aria-selected={focused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={selectTab}
            style={[styles.tab, tabBarItemStyle]}
          >
            {focused && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
            {tabBarIcon?.({ focused, color: colors[color], size: 24 })}
            <AppText
              size="caption"
              weight={focused ? 'semiBold' : 'medium'}
              color={color}
              allowFontScaling={false}
            >
              {title}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: CONTROL_HEIGHT,
    paddingTop: 10,
    paddingBottom: 6,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
