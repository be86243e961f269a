export interface DatePicker {}
