import { AppState, BackHandler, TextInput, type AppStateStatus } from 'react-native';

import { useSimulation } from './simulation';

type BackListener = () => boolean | null | undefined;

let backListeners: BackListener[] = [];

/** Delivers Android's back button to the newest listener that accepts it. */
export function pressBackButton(): void {
  backListeners.findLast(listener => listener());
}

function getAppState(): AppStateStatus {
  return useSimulation.getState().isInBackground ? 'background' : 'active';
}

/** Supplies the parts of React Native that react-native-web lacks or cannot simulate. */
export function installRendererShims(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      backListeners = [...backListeners, listener];
      return {
        remove() {
          backListeners = backListeners.filter(other => other !== listener);
        },
      };
    },
  });

  Object.defineProperty(AppState, 'currentState', { get: getAppState });
  Object.assign(AppState, {
    addEventListener: (_eventName: string, listener: (state: AppStateStatus) => void) => ({
      remove: useSimulation.subscribe((state, previousState) => {
        if (state.isInBackground !== previousState.isInBackground) {
          listener(getAppState());
        }
      }),
    }),
  });
}
