export interface ChecklistStore {}
