import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { spacing } from '@/constants/spacing';
import type { RepresentativeAuthorization } from '@/lib/api/types';

import { getCardWidth } from './cardLayout';
import { CardPager } from './CardPager';
import { CardSlide } from './CardSlide';
import { QrCard } from './QrCard';

const ADJACENT_SCALE = 0.9;
const SNAP_MOMENTUM_SECONDS = 0.2;

type CardCarouselProps = {
  cards: RepresentativeAuthorization[];
  /** The first card is shown when no card has this ID. */
  selectedId: string | null;
  onSelect: (authorizationId: string) => void;
};

/** The overlap of two full-width slides that leaves the edge of the adjacent card in view. */
function getSlideOverlap(windowWidth: number): number {
  const centerDistance = (getCardWidth(windowWidth) * (1 + ADJACENT_SCALE)) / 2 + spacing.md;
  return windowWidth - centerDistance;
}

export function CardCarousel({ cards, selectedId, onSelect }: CardCarouselProps): ReactElement {
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const cardIds = cards.map(({ id }) => id);
  const selectedIndex = Math.max(
    cardIds.findIndex((id) => id === selectedId),
    0,
  );
  const hasSeveralCards = cards.length > 1;

  useEffect(() => {
    // The carousel can cancel an animated scroll, which would leave the wrong card in view.
    carouselRef.current?.scrollTo({ index: selectedIndex, animated: false });
  }, [selectedIndex]);

  function selectCard(index: number): void {
    const card = cards[index];
    if (!card || index === selectedIndex) return;
    onSelect(card.id);
    AccessibilityInfo.announceForAccessibility(
      `Card ${index + 1} of ${cards.length}: ${card.role} at ${card.company_name}`,
    );
  }

  return (
    <View style={[styles.fill, !hasSeveralCards && styles.withoutPager]}>
      <Carousel
        // Remounts at `defaultIndex` when the cards change, or when a resize cancels an animation.
        key={[width, ...cardIds].join()}
        ref={carouselRef}
        data={cards}
        defaultIndex={selectedIndex}
        loop={false}
        overscrollEnabled={false}
        // The default mode undoes a drag of any length if the finger stops before it lifts.
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_SECONDS}
        layout={{
          type: 'parallax',
          scale: 1,
          adjacentScale: ADJACENT_SCALE,
          offset: getSlideOverlap(width),
        }}
        onSnapToItem={selectCard}
        renderItem={({ item, relativeProgress }) => (
          <CardSlide relativeProgress={relativeProgress}>
            <QrCard card={item} />
          </CardSlide>
        )}
        style={[styles.fill, { width }]}
      />
      {hasSeveralCards && (
        <CardPager count={cards.length} selectedIndex={selectedIndex} onSelect={selectCard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  withoutPager: { paddingBottom: spacing.xl },
});
