import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { ListRow } from '@/components/common/ListRow';
import { useOverlayHost, type DialogOptions } from '@/components/overlay/overlayContext';
import { formatCalibrationStatus } from '@/domain/calibration/calibrationStatus';
import { useCalibrations, useDeleteAllCalibrations } from '@/hooks/useCalibrations';

import { SettingsSection } from './SettingsSection';

const RESET_DIALOG: DialogOptions = {
  title: 'Reset calibration?',
  message:
    'This clears every Zero and every calibration, including the camera’s. Saved records do not change.',
  confirmLabel: 'Reset',
};

export function CalibrationSection() {
  const navigation = useNavigation();
  const { confirmAction, showToast, showError } = useOverlayHost();
  const calibrations = useCalibrations();
  const deleteAllCalibrations = useDeleteAllCalibrations();

  async function resetCalibrations() {
    if (await confirmAction(RESET_DIALOG)) {
      await deleteAllCalibrations();
      showToast({ message: 'Zero and calibrations cleared' });
    }
  }

  return (
    <SettingsSection title="Calibration">
      <ListRow
        title="Calibrate"
        subtitle={formatCalibrationStatus(calibrations)}
        icon={Crosshair}
        onPress={() => navigation.navigate('Calibrate', { uprightFace: null })}
      />
      <ListRow
        title="Calibration reset"
        subtitle="Clears Zero and calibrations"
        icon={RotateCcw}
        isDestructive
        onPress={() => resetCalibrations().catch(showError)}
      />
    </SettingsSection>
  );
}
