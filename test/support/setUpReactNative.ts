import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// The bottom sheet library passes dependency arrays, for which Reanimated warns on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// React Query's cache expiry timers would otherwise keep the Jest process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});
