import Diff from 'lucide-react-native/icons/diff';

import { ListRow } from '@/components/common/ListRow';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { ThresholdSheet } from '@/components/target/ThresholdSheet';
import { formatThreshold } from '@/domain/records/measurementProperties';
import { useSettings } from '@/hooks/useSettings';

import { SettingsSection } from './SettingsSection';

export function MeasuringSection() {
  const { thresholdDeg } = useSettings();
  const { showSheet } = useOverlayHost();

  function handleEditThreshold() {
    showSheet(closeSheet => (
      <ThresholdSheet
        description="A reading is OK when it is this close to its target. Saved records keep the threshold they were judged with."
        onClose={closeSheet}
      />
    ));
  }

  return (
    <SettingsSection title="Measuring">
      <ListRow
        title="Threshold"
        subtitle={`OK within ${formatThreshold(thresholdDeg)}`}
        icon={Diff}
        onPress={handleEditThreshold}
      />
    </SettingsSection>
  );
}
