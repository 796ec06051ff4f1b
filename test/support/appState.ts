import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

export function installFakeAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}
