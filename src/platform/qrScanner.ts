import type { QrScanner } from '@/types/qrScanner';

export const qrScanner: QrScanner = {};
