import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useReloadAuthorizations } from '@/hooks/authorization/useAuthorizations';
import { useClearOnReconnect } from '@/hooks/common/useClearOnReconnect';
import { useDependencies } from '@/hooks/common/useDependencies';
import { ACCOUNT_DELETED_MESSAGE } from '@/lib/account/describeAccountDeletion';
import { hasErrorCode } from '@/lib/api/apiError';
import { showToast } from '@/lib/common/toast';
import { deleteAccount, removePhoto } from '@/services/accountApi';
import { requestCode, revokeSession } from '@/services/authApi';

type AccountMutation = UseMutationResult<void, Error, void>;

/** Signs out immediately, even offline. If the revocation fails, the refresh token expires unused. */
export function useSignOut(): () => void {
  const { publicApi, session } = useDependencies();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const { refreshToken } = session.store.getState();
      await Promise.all([session.end(), refreshToken && revokeSession(publicApi, refreshToken)]);
    },
  });
  return mutate;
}

function useAccountMutation(mutationFn: () => Promise<void>): AccountMutation {
  const mutation = useMutation({ mutationFn });
  useClearOnReconnect(mutation.error, mutation.reset);
  return mutation;
}

export function useRequestPasswordCode(email: string): AccountMutation {
  const { publicApi } = useDependencies();
  return useAccountMutation(() => requestCode(publicApi, email));
}

export function useRemovePhoto(): AccountMutation {
  const { authenticatedApi, device, session } = useDependencies();
  const reloadAuthorizations = useReloadAuthorizations();

  return useAccountMutation(async () => {
    session.updateUser(await removePhoto(authenticatedApi));
    reloadAuthorizations();
    await device.photoStorage.clear();
    showToast('Photo removed');
  });
}

export function useDeleteAccount(): AccountMutation {
  const { authenticatedApi, session } = useDependencies();

  return useAccountMutation(async () => {
    // This proves that the session is valid, so its end from here on means that the account is gone.
    await session.refreshAccessToken();
    session.setDeletionPending(true);
    try {
      await deleteAccount(authenticatedApi);
    } catch (error) {
      if (hasErrorCode(error, 'unknown_outcome')) {
        // If the account is gone, this refresh fails, ends the session and reports the deletion.
        await Promise.allSettled([session.refreshAccessToken()]);
      } else {
        session.setDeletionPending(false);
      }
      throw error;
    }
    await session.end();
    showToast(ACCOUNT_DELETED_MESSAGE);
  });
}
