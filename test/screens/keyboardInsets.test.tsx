import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardInsetsProvider } from '@/components/common/KeyboardInsetsProvider';

const SYSTEM_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={SYSTEM_INSETS}>
      <KeyboardInsetsProvider>{children}</KeyboardInsetsProvider>
    </SafeAreaInsetsContext>
  );
}

test('the bottom inset is 0 only while the keyboard is visible', () => {
  const { result } = renderHook(() => useSafeAreaInsets(), { wrapper: Providers });

  act(() => DeviceEventEmitter.emit('keyboardWillShow', {}));
  expect(result.current).toEqual({ ...SYSTEM_INSETS, bottom: 0 });

  act(() => DeviceEventEmitter.emit('keyboardWillHide', {}));
  expect(result.current).toEqual(SYSTEM_INSETS);
});
