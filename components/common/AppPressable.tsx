import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

type AppPressableProps = Omit<PressableProps, 'onPress' | 'style'> &
  Pick<ViewProps, 'style'> & { onPress: () => void };

/** A button that dims while pressed. `onPress` gets no event, so it may have optional parameters. */
export function AppPressable({
  onPress,
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
