import { useNavigation } from '@react-navigation/native';

import { useOverlayHost } from '@/components/overlay/overlayContext';

import { useServices } from './useServices';
import { useSubmission } from './useSubmission';

/** Returns a handler that lets the user pick a library photo and opens it in the editor. */
export function useLibraryImport(): () => void {
  const { imagePicker } = useServices();
  const navigation = useNavigation();
  const { showError } = useOverlayHost();

  async function importPhoto() {
    const temporaryUri = await imagePicker.pickImage();
    if (temporaryUri !== null) {
      navigation.navigate('PhotoEditor', {
        type: 'new',
        temporaryUri,
        capturePose: null,
        hasCenterLine: false,
      });
    }
  }

  return useSubmission(() => importPhoto().catch(showError)).handleSubmit;
}
