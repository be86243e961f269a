import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

// The events that `KeyboardAvoidingView` follows.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** Sets the bottom safe-area inset to 0 while the keyboard covers the system bar. */
export function KeyboardInsetsProvider({ children }: { children: ReactNode }) {
  const systemInsets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  const insets = useMemo(
    () => (isKeyboardVisible ? { ...systemInsets, bottom: 0 } : systemInsets),
    [isKeyboardVisible, systemInsets],
  );
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
