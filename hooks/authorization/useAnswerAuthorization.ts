import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useClearOnReconnect } from '@/hooks/common/useClearOnReconnect';
import { useDependencies } from '@/hooks/common/useDependencies';
import { hasErrorCode } from '@/lib/api/apiError';
import { sendChange } from '@/lib/api/lostResponse';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { describeStatusChange } from '@/lib/authorization/authorizationMessages';
import { playStatusHaptic } from '@/lib/common/statusHaptics';
import { showErrorToast, showToast } from '@/lib/common/toast';
import { answerAuthorization, type Answer } from '@/services/authorizationApi';

import { getAuthorizationsKey, useAuthorizations } from './useAuthorizations';

const OUTCOMES = {
  accept: { status: 'active', message: 'Accepted. Your card is ready.' },
  reject: { status: 'rejected', message: 'Authorization rejected' },
} as const;

export function useAnswerAuthorization(
  authorization: RepresentativeAuthorization,
): UseMutationResult<RepresentativeAuthorization, Error, Answer> {
  const { authenticatedApi } = useDependencies();
  const queryClient = useQueryClient();
  const queryKey = getAuthorizationsKey(useCurrentUser());
  const list = useAuthorizations({ enabled: false });

  async function findAnswered(answer: Answer): Promise<RepresentativeAuthorization | undefined> {
    const { data } = await list.refetch();
    const current = data?.find(({ id }) => id === authorization.id);
    return current?.effective_status === OUTCOMES[answer].status ? current : undefined;
  }

  const mutation = useMutation({
    mutationFn: (answer: Answer) =>
      sendChange(
        () => answerAuthorization(authenticatedApi, authorization.id, answer),
        () => findAnswered(answer),
      ),
    onSuccess: async (answered, answer) => {
      // A list request that started before the answer would restore the pending status.
      await queryClient.cancelQueries({ queryKey });
      const updatedList = queryClient.setQueryData<RepresentativeAuthorization[]>(
        queryKey,
        (items) => items?.map((item) => (item.id === answered.id ? answered : item)),
      );
      if (!updatedList) await queryClient.refetchQueries({ queryKey });
      showToast(OUTCOMES[answer].message);
      void playStatusHaptic(answered.effective_status);
    },
    onError: async (error) => {
      if (!hasErrorCode(error, 'invalid_transition', 'not_found')) return;
      await queryClient.refetchQueries({ queryKey });
      showErrorToast(describeStatusChange(authorization, queryClient.getQueryData(queryKey)));
    },
  });
  useClearOnReconnect(mutation.error, mutation.reset, list.isSuccess);

  return mutation;
}
