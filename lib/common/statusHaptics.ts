import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { EffectiveStatus } from '@/lib/api/types';

const STATUS_HAPTICS: Record<EffectiveStatus, () => Promise<void>> = {
  active: () => notificationAsync(NotificationFeedbackType.Success),
  pending: () => notificationAsync(NotificationFeedbackType.Warning),
  revoked: () => notificationAsync(NotificationFeedbackType.Error),
  rejected: () => impactAsync(ImpactFeedbackStyle.Heavy),
  expired: () => impactAsync(ImpactFeedbackStyle.Rigid),
};

export function playStatusHaptic(status: EffectiveStatus): Promise<void> {
  return STATUS_HAPTICS[status]();
}
