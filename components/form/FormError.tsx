import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Notice } from '@/components/common/Notice';

type FormErrorProps<Values extends FieldValues> = { control: Control<Values> };

/** Shows a failure that no single field caused. */
export function FormError<Values extends FieldValues>({
  control,
}: FormErrorProps<Values>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} isAlert /> : null;
}
