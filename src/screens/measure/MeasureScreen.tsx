import { useFocusEffect, useNavigation } from '@react-navigation/native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useCallback } from 'react';
import styled from 'styled-components/native';

import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { MeasureActions } from '@/components/measure/MeasureActions';
import { ModeControl } from '@/components/measure/ModeControl';
import { ReadingChips } from '@/components/measure/ReadingChips';
import { ReadoutPanel } from '@/components/measure/ReadoutPanel';
import { useCalibrations } from '@/hooks/useCalibrations';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLiveReading } from '@/hooks/useLiveReading';
import { useOkVibration } from '@/hooks/useOkVibration';
import { useRememberChoice, useSettings } from '@/hooks/useSettings';
import type { MeasureMode } from '@/types/reading';

export function MeasureScreen() {
  const navigation = useNavigation();
  const isActive = useIsScreenActive();
  const { measureMode, isCalibrationPromptDismissed } = useSettings();
  const rememberChoice = useRememberChoice();
  const hasCalibrated = useCalibrations().some(({ method }) => method === 'reversal');
  const liveReading = useLiveReading(isActive, measureMode);
  const { isSensorAvailable, uprightFace, setUprightFace } = liveReading;

  useKeepAwake(isActive && isSensorAvailable);
  useOkVibration(liveReading.store);
  // The answer belongs to one piece of work, so it is forgotten on leaving the screen.
  useFocusEffect(useCallback(() => () => setUprightFace(null), [setUprightFace]));

  const handleModeChange = (mode: MeasureMode) => rememberChoice({ measureMode: mode });
  const handleCalibrate = () => navigation.navigate('Calibrate', { uprightFace });
  const calibrationInvitation = {
    onAccept: handleCalibrate,
    onDismiss: () => rememberChoice({ isCalibrationPromptDismissed: true }),
  };
  const isInvitationDue = !isCalibrationPromptDismissed && !hasCalibrated;

  return (
    <Screen
      title={
        <ModeSlot>
          <ModeControl value={measureMode} onChange={handleModeChange} />
        </ModeSlot>
      }
      actions={
        <Chip
          label="Centre line"
          icon={Crosshair}
          onPress={() => navigation.navigate('Camera', { origin: 'measure' })}
        />
      }
      footer={isSensorAvailable && <MeasureActions liveReading={liveReading} isActive={isActive} />}
    >
      {isSensorAvailable ? (
        <>
          <ReadingChips liveReading={liveReading} onCalibrate={handleCalibrate} />
          <ReadoutPanel
            liveReading={liveReading}
            calibrationInvitation={isInvitationDue ? calibrationInvitation : undefined}
            onUseAngleMode={() => handleModeChange('angle')}
          />
        </>
      ) : (
        <EmptyState
          icon={CircleOff}
          title="Sensor not available"
          message="This phone gives no motion data, so it cannot measure. Photos, Calc and your sites still work."
        />
      )}
    </Screen>
  );
}

const ModeSlot = styled.View`
  max-width: 168px;
`;
