import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Takes over Android's back button while mounted. The most recently mounted caller wins. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useLatestCallback(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [handlePress]);
}
