import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/common/useDependencies';
import { showToast } from '@/lib/common/toast';
import { deleteAccount, removePhoto } from '@/services/accountApi';
import { revokeSession } from '@/services/authApi';

type AccountMutation = UseMutationResult<void, Error, void>;

/** Signs out immediately, even offline. If the revocation fails, the refresh token expires unused. */
export function useSignOut(): () => void {
  const { publicApi, session } = useDependencies();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const { refreshToken } = session.store.getState();
      await session.end();
      if (refreshToken) await revokeSession(publicApi, refreshToken);
    },
  });
  return mutate;
}

export function useRemovePhoto(): AccountMutation {
  const { authenticatedApi, device, session } = useDependencies();
  return useMutation({
    mutationFn: async () => {
      session.updateUser(await removePhoto(authenticatedApi));
      await device.photoStorage.clear();
      showToast('Photo removed');
    },
  });
}

export function useDeleteAccount(): AccountMutation {
  const { authenticatedApi, session } = useDependencies();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount(authenticatedApi);
      await session.end();
      showToast('Your account has been deleted');
    },
  });
}
