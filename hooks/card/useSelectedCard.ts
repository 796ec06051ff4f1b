import { useStore } from 'zustand';

import { useDependencies } from '@/hooks/common/useDependencies';

type SelectedCard = {
  selectedCardId: string | null;
  selectCard: (authorizationId: string) => void;
};

/** The card that My Card shows, also after a restart. */
export function useSelectedCard(): SelectedCard {
  const { resumeStore } = useDependencies();
  return {
    selectedCardId: useStore(resumeStore, (state) => state.selectedCardId),
    selectCard: (selectedCardId) => resumeStore.setState({ selectedCardId }),
  };
}
