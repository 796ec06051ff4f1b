import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FieldMessage } from '@/components/common/FieldMessage';
import type { FieldBinding } from '@/components/form/FormField';
import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';
import { parseCodeInput } from '@/lib/forms/codeInput';
import { CODE_LENGTH } from '@/lib/forms/schemas';

type CodeFieldProps<Values extends FieldValues> = FieldBinding<Values> & {
  onEdit: () => void;
  onComplete: () => void;
};

/** One invisible input covers the digit boxes, so paste, autofill and backspace work natively. */
export function CodeField<Values extends FieldValues>({
  onEdit,
  onComplete,
  ...binding
}: CodeFieldProps<Values>): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController(binding);
  const code: string = value;

  function changeCode(text: string): void {
    const nextCode = parseCodeInput(text, code);
    onChange(nextCode);
    onEdit();
    if (nextCode.length === CODE_LENGTH && nextCode !== code) onComplete();
  }

  function getBoxStyle(index: number): ViewStyle {
    const isActive = isFocused && index === Math.min(code.length, CODE_LENGTH - 1);
    const validColor = isActive ? colors.primary : colors.inputBorder;
    return { borderColor: error ? colors.danger : validColor, borderWidth: isActive ? 2 : 1 };
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.box, getBoxStyle(index)]}>
              <AppText size="title" weight="semiBold">
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label="6-digit code"
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          // `caretHidden` would also disable the Paste menu on Android.
          selectionHandleColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
        />
      </View>
      <FieldMessage error={error?.message} hint="The code works for 10 minutes." />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, marginBottom: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: radii.tile,
  },
  // iOS delivers no touches to a fully transparent view. The small font keeps the cursor at the end.
  input: { opacity: 0.02, fontSize: 1 },
});
