export interface ShareSheet {}
