import { onlineManager } from '@tanstack/react-query';

const listeners = new Set<() => void>();

export function setConnected(isConnected: boolean): void {
  onlineManager.setOnline(isConnected);
  if (isConnected) listeners.forEach((listener) => listener());
}

/**
 * Calls `listener` each time a connection is confirmed. Unlike `onlineManager`, this includes a
 * server that responds again while the phone was online throughout.
 */
export function subscribeToConnection(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
