import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

type PublicIdTextProps = Omit<AppTextProps, 'children'> & { publicId: string };

/** Screen readers get `publicId` character by character instead of as words. */
export function PublicIdText({ publicId, style, ...textProps }: PublicIdTextProps): ReactElement {
  const spelledGroups = publicId.split('-').map((group) => [...group].join(' '));

  return (
    <AppText
      aria-label={`ID ${spelledGroups.join(', ')}`}
      weight="semiBold"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.text, style]}
      {...textProps}
    >
      {publicId}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // iOS shrinks only the font, so a fixed line height that does not fit ends at the minimum size.
  text: { letterSpacing: 1.2, lineHeight: undefined, includeFontPadding: false },
});
