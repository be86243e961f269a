import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { CameraAccessState } from '@/components/photo/CameraAccessState';
import { GuideIntroduction } from '@/components/photo/GuideIntroduction';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useLibraryImport } from '@/hooks/useLibraryImport';

export function PhotoScreen() {
  const navigation = useNavigation();
  const permission = useCameraPermission();
  const handleImport = useLibraryImport();
  const isCameraBlocked = permission === 'refused' || permission === 'unavailable';

  const footer = (
    <>
      <Button
        label="Choose from library"
        icon={Images}
        variant={isCameraBlocked ? 'primary' : 'secondary'}
        onPress={handleImport}
      />
      {!isCameraBlocked && (
        <Button
          label="Open camera"
          icon={Camera}
          onPress={() => navigation.navigate('Camera', { origin: 'photo' })}
        />
      )}
    </>
  );
  return (
    <Screen title="Photo" footer={footer}>
      {isCameraBlocked ? <CameraAccessState reason={permission} /> : <GuideIntroduction />}
    </Screen>
  );
}
