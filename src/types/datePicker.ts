import type { ComponentType } from 'react';

import type { LocalDay } from './dateRange';

export type CalendarProps = { value: LocalDay; onChange(day: LocalDay): void };

/** Android presents its own dialog. iOS supplies a calendar view, which the app presents. */
export type DatePicker =
  | {
      type: 'dialog';
      /** Resolves to null when the user cancels. */
      pickDay(initialDay: LocalDay): Promise<LocalDay | null>;
    }
  | { type: 'inline'; Calendar: ComponentType<CalendarProps> };
