import { useIsSmallScreen } from './useIsSmallScreen';

export function useResultPhotoSize(): number {
  return useIsSmallScreen() ? 88 : 116;
}
