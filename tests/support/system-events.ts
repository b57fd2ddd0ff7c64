import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const appStateListeners = new Set();
const backButtonListeners = new Set();

/** Replaces the preset's AppState and BackHandler subscriptions, which drop their listeners. */
export function installSystemEvents() {
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  BackHandler.addEventListener = (_eventName, listener) => {
    backButtonListeners.add(listener);
    return { remove: () => backButtonListeners.delete(listener) };
  };
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(() => appStateListeners.forEach((listener) => listener(state)));
}

/** As on Android, calls the listeners from the newest until one returns true. */
export async function pressBackButton() {
  await act(() => [...backButtonListeners].reverse().some((listener) => listener()));
}
