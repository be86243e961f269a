import { useState, type ComponentType } from 'react';
import styled from 'styled-components/native';

import { FormSheet } from '@/components/overlay/FormSheet';
import type { CalendarProps } from '@/types/datePicker';
import type { LocalDay } from '@/types/dateRange';

type CalendarSheetProps = {
  title: string;
  Calendar: ComponentType<CalendarProps>;
  initialDay: LocalDay;
  onPick(day: LocalDay): void;
  onClose(): void;
};

export function CalendarSheet({
  title,
  Calendar,
  initialDay,
  onPick,
  onClose,
}: CalendarSheetProps) {
  const [day, setDay] = useState(initialDay);

  function handleSubmit() {
    onPick(day);
    onClose();
  }

  return (
    <FormSheet title={title} submitLabel="Set date" onSubmit={handleSubmit} onClose={onClose}>
      <CalendarFrame>
        <Calendar value={day} onChange={setDay} />
      </CalendarFrame>
    </FormSheet>
  );
}

const CalendarFrame = styled.View`
  align-items: center;
`;
