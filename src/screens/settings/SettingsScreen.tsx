import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { CalibrationSection } from '@/components/settings/CalibrationSection';
import { DataSection } from '@/components/settings/DataSection';
import { MeasuringSection } from '@/components/settings/MeasuringSection';
import { RecordsSection } from '@/components/settings/RecordsSection';
import { UnitsSection } from '@/components/settings/UnitsSection';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ScrollContent>
        <MeasuringSection />
        <UnitsSection />
        <CalibrationSection />
        <RecordsSection />
        <DataSection />
      </ScrollContent>
    </Screen>
  );
}
