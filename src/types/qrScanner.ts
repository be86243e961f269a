export interface QrScanner {}
