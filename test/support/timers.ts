import { act } from '@testing-library/react-native';

/** Task queues stay real, because a task left in a fake one blocks the next test. */
export function enableFakeTimers() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

export async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}
