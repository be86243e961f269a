import type { ShareSheet } from '@/types/shareSheet';

export const shareSheet: ShareSheet = {};
