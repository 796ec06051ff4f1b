import { useController, useForm } from 'react-hook-form';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useFormMutation } from '@/hooks/form/useFormMutation';
import { ApiError, hasErrorCode, isConnectionError } from '@/lib/api/apiError';
import { formatRetryDelay } from '@/lib/api/errorMessages';
import type { ReportOption } from '@/lib/verification/reportOptions';
import { sendReport } from '@/services/verificationApi';

type ReportFormState = {
  selectedOption: ReportOption | undefined;
  error: string | undefined;
  isSending: boolean;
  isSent: boolean;
  selectOption: (option: ReportOption) => void;
  submitReport: () => void;
};

function describeReportError(error: unknown): string {
  if (isConnectionError(error)) {
    return 'Can’t reach Sentby, so your report may not have arrived. Check your connection and send it again.';
  }
  if (error instanceof ApiError && error.code === 'rate_limited') {
    return `Too many reports have come from your network. Try again ${formatRetryDelay(error.retryAfterSeconds)}, or call the company on a number you already have.`;
  }
  return hasErrorCode(error, 'not_found')
    ? 'This authorization is no longer on Sentby, so it can’t be reported. Don’t let them in or pay.'
    : 'Your report wasn’t sent. Try again in a moment.';
}

export function useReportForm(publicId: string): ReportFormState {
  const { publicApi } = useDependencies();
  const form = useForm<{ option: ReportOption }>();
  const { field } = useController({
    control: form.control,
    name: 'option',
    rules: { required: 'Choose what happened.' },
  });
  const report = useFormMutation(
    form,
    ({ option }) => sendReport(publicApi, publicId, option.reason),
    describeReportError,
  );
  const { errors } = form.formState;

  return {
    selectedOption: field.value,
    error: errors.option?.message ?? errors.root?.message,
    isSending: report.isPending,
    isSent: report.isSuccess,
    selectOption: field.onChange,
    submitReport: form.handleSubmit(report.mutate),
  };
}
