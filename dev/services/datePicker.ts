import type { DatePicker } from '@/types/datePicker';

export const datePicker: DatePicker = {};
