import { spacing } from '@/constants/spacing';

const MAX_CARD_WIDTH = 380;

/** A card does not scroll, so larger text would take the QR code's space. */
export const MAX_CARD_FONT_SCALE = 1.2;

/** Longer text uses a smaller font size. Its line count is limited too, to keep the QR code scannable. */
export const LONG_TEXT_LENGTH = 28;

export function getCardWidth(windowWidth: number): number {
  return Math.min(windowWidth - 2 * spacing.xl, MAX_CARD_WIDTH);
}
