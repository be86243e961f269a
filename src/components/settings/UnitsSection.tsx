import { Field } from '@/components/common/Field';
import { Card } from '@/components/common/layout';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { AREA_UNIT_LABELS } from '@/domain/calc/units';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { SettingsSection } from './SettingsSection';

const AREA_UNIT_OPTIONS = (['m2', 'tsubo', 'tatami', 'ft2'] as const).map(value => ({
  value,
  label: AREA_UNIT_LABELS[value],
}));
const TATAMI_OPTIONS = [1.62, 1.65, 1.82].map(value => ({
  value,
  label: `${value} ${AREA_UNIT_LABELS.m2}`,
}));

export function UnitsSection() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { showError } = useOverlayHost();
  return (
    <SettingsSection title="Units">
      <Card>
        <Field label="Default area unit">
          <SegmentedControl
            label="Default area unit"
            options={AREA_UNIT_OPTIONS}
            value={settings.areaUnit}
            onChange={areaUnit => updateSettings({ areaUnit }).catch(showError)}
          />
        </Field>
        <Field label="Tatami standard">
          <SegmentedControl
            label="Tatami standard"
            options={TATAMI_OPTIONS}
            value={settings.tatamiM2}
            onChange={tatamiM2 => updateSettings({ tatamiM2 }).catch(showError)}
          />
        </Field>
        <Text variant="caption" color="textSecondary">
          The area of one mat. Saved results keep the size they were worked out with.
        </Text>
      </Card>
    </SettingsSection>
  );
}
