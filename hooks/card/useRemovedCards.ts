import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { RepresentativeAuthorization } from '@/lib/api/types';

type RemovedCards = { removedCards: RepresentativeAuthorization[]; clearRemovedCards: () => void };

function subtractCards(
  cards: RepresentativeAuthorization[],
  excludedCards: RepresentativeAuthorization[],
): RepresentativeAuthorization[] {
  return cards.filter((card) => !excludedCards.some(({ id }) => id === card.id));
}

/** Collects the cards that leave `cards` while the screen is focused. */
export function useRemovedCards(cards: RepresentativeAuthorization[]): RemovedCards {
  const isFocused = useIsFocused();
  const [previousCards, setPreviousCards] = useState(cards);
  const [removedCards, setRemovedCards] = useState<RepresentativeAuthorization[]>([]);

  const missingCards = subtractCards(previousCards, cards);
  if (missingCards.length > 0 || cards.length !== previousCards.length) {
    setPreviousCards(cards);
    // A saved card that passed its expiry returns if the company has renewed it in the meantime.
    setRemovedCards(isFocused ? [...subtractCards(removedCards, cards), ...missingCards] : []);
  }

  return { removedCards, clearRemovedCards: () => setRemovedCards([]) };
}
