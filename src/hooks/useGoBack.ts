import { useNavigation } from '@react-navigation/native';

/** Returns a function that pops the calling screen, and does nothing once it has lost focus. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
