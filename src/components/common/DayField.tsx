import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import { formatLocalDay, getLocalDay } from '@/domain/records/dateRange';
import { useServices } from '@/hooks/useServices';
import { colors, radii, sizes, spacing } from '@/theme';
import type { LocalDay } from '@/types/dateRange';

import { CalendarSheet } from './CalendarSheet';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type DayFieldProps = {
  label: string;
  value: LocalDay | null;
  onChange(day: LocalDay | null): void;
};

/** An optional day, chosen with the platform's date picker. */
export function DayField({ label, value, onChange }: DayFieldProps) {
  const { datePicker } = useServices();
  const { showSheet, showError } = useOverlayHost();
  const valueText = value === null ? 'Any date' : formatLocalDay(value);

  function handlePress() {
    const initialDay = value ?? getLocalDay(new Date());
    if (datePicker.type === 'dialog') {
      datePicker.pickDay(initialDay).then(day => day !== null && onChange(day), showError);
      return;
    }
    showSheet(closeSheet => (
      <CalendarSheet
        title={`${label} date`}
        Calendar={datePicker.Calendar}
        initialDay={initialDay}
        onPick={onChange}
        onClose={closeSheet}
      />
    ));
  }

  return (
    <Field label={label}>
      <Frame>
        <ValueButton aria-label={`${label}: ${valueText}`} onPress={handlePress}>
          <Text variant="label" color={value === null ? 'placeholder' : 'text'}>
            {valueText}
          </Text>
          {value === null && (
            <IconFrame>
              <CalendarDays size={sizes.icon} color={colors.placeholder} />
            </IconFrame>
          )}
        </ValueButton>
        {value !== null && (
          <IconButton label={`Clear ${label} date`} icon={X} onPress={() => onChange(null)} />
        )}
      </Frame>
    </Field>
  );
}

const Frame = styled.View`
  flex-direction: row;
  border-width: 1px;
  border-color: ${colors.borderStrong};
  border-radius: ${radii.input}px;
  background-color: ${colors.surface};
`;

const ValueButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding-left: ${spacing.md}px;
`;

const IconFrame = styled.View`
  padding: 0 ${spacing.md}px;
`;
