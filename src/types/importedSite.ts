export interface ImportStore {}
