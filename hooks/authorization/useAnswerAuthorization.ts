import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useDependencies } from '@/hooks/common/useDependencies';
import { hasErrorCode } from '@/lib/api/apiError';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { describeStatusChange } from '@/lib/authorization/authorizationMessages';
import { playStatusHaptic } from '@/lib/common/statusHaptics';
import { showErrorToast, showToast } from '@/lib/common/toast';
import { answerAuthorization, type Answer } from '@/services/authorizationApi';

import { getAuthorizationsKey } from './useAuthorizations';

const SUCCESS_MESSAGES: Record<Answer, string> = {
  accept: 'Accepted. Your card is ready.',
  reject: 'Authorization rejected',
};

export function useAnswerAuthorization(
  authorization: RepresentativeAuthorization,
): UseMutationResult<RepresentativeAuthorization, Error, Answer> {
  const { authenticatedApi } = useDependencies();
  const queryClient = useQueryClient();
  const queryKey = getAuthorizationsKey(useCurrentUser());

  return useMutation({
    mutationFn: (answer) => answerAuthorization(authenticatedApi, authorization.id, answer),
    onSuccess: async (answered, answer) => {
      // A list request that started before the answer would restore the pending status.
      await queryClient.cancelQueries({ queryKey });
      const updatedList = queryClient.setQueryData<RepresentativeAuthorization[]>(
        queryKey,
        (list) => list?.map((item) => (item.id === answered.id ? answered : item)),
      );
      if (!updatedList) await queryClient.refetchQueries({ queryKey });
      showToast(SUCCESS_MESSAGES[answer]);
      void playStatusHaptic(answered.effective_status);
    },
    onError: async (error) => {
      if (!hasErrorCode(error, 'invalid_transition', 'not_found')) return;
      await queryClient.refetchQueries({ queryKey });
      showErrorToast(describeStatusChange(authorization, queryClient.getQueryData(queryKey)));
    },
  });
}
