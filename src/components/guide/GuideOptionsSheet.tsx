import { ColorPicker } from '@/components/common/ColorPicker';
import { Field } from '@/components/common/Field';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/overlay/Sheet';
import { useRememberChoice, useSettings } from '@/hooks/useSettings';

const GRID_OPTIONS = [
  { value: false, label: 'Hide grid' },
  { value: true, label: 'Show grid' },
];

export function GuideOptionsSheet({ onClose }: { onClose(): void }) {
  const settings = useSettings();
  const rememberChoice = useRememberChoice();
  return (
    <Sheet title="Guide options" onClose={onClose}>
      <Field label="Line colour">
        <ColorPicker
          value={settings.guideColor}
          onChange={guideColor => rememberChoice({ guideColor })}
        />
      </Field>
      <Field label="Grid">
        <SegmentedControl
          label="Grid"
          options={GRID_OPTIONS}
          value={settings.isGuideGridVisible}
          onChange={isGuideGridVisible => rememberChoice({ isGuideGridVisible })}
        />
        <Text variant="caption" color="textSecondary">
          The grid is fixed to the screen. It does not show plumb.
        </Text>
      </Field>
    </Sheet>
  );
}
