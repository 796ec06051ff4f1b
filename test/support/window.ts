import { Dimensions, StyleSheet, type ScaledSize, type TextProps } from 'react-native';

/** Call it before rendering. The size stays set for the rest of the test file. */
export function setWindow(size: Partial<ScaledSize>) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...size } });
}

/** Returns the font size that a phone draws for a text element, at the window's font scale. */
export function getScaledFontSize({ props }: { props: TextProps }) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const maxScale = allowFontScaling ? (maxFontSizeMultiplier ?? Infinity) : 1;
  return (
    Number(StyleSheet.flatten(style).fontSize) *
    Math.min(Dimensions.get('window').fontScale, maxScale)
  );
}
