import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, textSizes } from '@/constants/fonts';
import { CONTROL_HEIGHT, radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';

export type TextFieldProps = TextInputProps & {
  label: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Rendered inside the border, after the text. */
  accessory?: ReactNode;
  /** Rendered beside the input, outside the border. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  icon,
  error,
  hint,
  accessory,
  action,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <View style={styles.field}>
      <AppText size="small" weight="semiBold">
        {label}
      </AppText>
      <View style={styles.row}>
        <View
          style={[
            styles.border,
            { borderColor, outlineColor: borderColor, backgroundColor: colors.surface },
            isFocused && styles.focused,
          ]}
        >
          {icon && <Icon name={icon} color="textSecondary" />}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, { color: colors.text }, !accessory && styles.lastChild, style]}
            {...inputProps}
          />
          {accessory}
        </View>
        {action}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  border: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  // An outline thickens the border without moving the text.
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: textSizes.body.fontSize,
    includeFontPadding: false,
  },
  lastChild: { marginRight: spacing.md },
});
