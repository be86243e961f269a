import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { CalibrationSection } from '@/components/settings/CalibrationSection';
import { MeasuringSection } from '@/components/settings/MeasuringSection';
import { RecordsSection } from '@/components/settings/RecordsSection';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ScrollContent>
        <MeasuringSection />
        <CalibrationSection />
        <RecordsSection />
      </ScrollContent>
    </Screen>
  );
}
