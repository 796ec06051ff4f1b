import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { TextField } from '@/components/common/TextField';
import { fontFamilies, MAX_FIXED_FONT_SCALE } from '@/constants/fonts';
import { radii, spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import { useTheme } from '@/hooks/common/useTheme';
import { formatTypedId, parseTypedId, type TypedIdError } from '@/lib/verification/publicId';

import { VerifyButton } from './VerifyButton';

const MAX_INPUT_LENGTH = 64;

const ERROR_MESSAGES: Record<TypedIdError, string> = {
  empty: 'Type the ID from their card.',
  invalid_character: 'An ID has only the letters A to Z and digits.',
  excluded_character: 'IDs never contain 0, O, 1 or I. Look again.',
  too_short: 'Too short. An ID has 8 characters after AU.',
  too_long: 'Too long. An ID has 8 characters after AU.',
};

export type IdDraft = {
  /** Differs between two drafts, even when their `publicId` is the same. */
  key: string;
  /** The ID to edit. An empty string clears the field. */
  publicId: string;
};

type PublicIdFormProps = { draft: IdDraft | undefined; onSubmit: (publicId: string) => void };

/** An unfinished ID is an error only after submitting. Other errors show while typing. */
function describeTypedIdError(text: string, isSubmitted: boolean): string | undefined {
  const { error } = parseTypedId(text);
  const isUnfinished = error === 'empty' || error === 'too_short';
  return error && (isSubmitted || !isUnfinished) ? ERROR_MESSAGES[error] : undefined;
}

export function PublicIdForm({ draft, onSubmit }: PublicIdFormProps): ReactElement {
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const { control, getValues, reset, setError, clearErrors } = useForm({
    defaultValues: { typedId: '' },
  });

  useEffect(() => {
    if (draft && draft.publicId !== parseTypedId(getValues('typedId')).publicId) {
      reset({ typedId: draft.publicId });
    }
  }, [draft, getValues, reset]);

  function submitTypedId(): void {
    const { publicId, error } = parseTypedId(getValues('typedId'));
    if (publicId) onSubmit(publicId);
    else setError('typedId', { type: error }, { shouldFocus: true });
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <Controller
        control={control}
        name="typedId"
        render={({ field, fieldState }) => (
          <TextField
            // Unlike `focus()`, a new input's `autoFocus` waits until its screen is attached again.
            key={draft?.key}
            autoFocus={Boolean(draft?.publicId)}
            ref={field.ref}
            label="Enter ID"
            placeholder="AU-XXXX-XXXX"
            hint={isSmallScreen ? undefined : 'It’s printed under the QR code on their card.'}
            error={describeTypedIdError(field.value, fieldState.invalid)}
            value={field.value}
            onChangeText={(text) => {
              clearErrors();
              // Rewriting the text moves the cursor, so any edit but an append waits for the blur.
              field.onChange(text.startsWith(field.value) ? formatTypedId(text) : text);
            }}
            onBlur={() => field.onChange(formatTypedId(getValues('typedId')))}
            onSubmitEditing={submitTypedId}
            action={<VerifyButton onPress={submitTypedId} />}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            // Both are Latin keyboards. Android's also stops composing, which repeats edited text.
            keyboardType={Platform.select({ ios: 'ascii-capable', android: 'visible-password' })}
            enterKeyHint="go"
            submitBehavior="submit"
            maxLength={MAX_INPUT_LENGTH}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={[!isSmallScreen && styles.spacedText, field.value !== '' && styles.typedText]}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingTop: spacing.lg + spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  spacedText: { letterSpacing: 1.5 },
  typedText: { fontFamily: fontFamilies.semiBold },
});
