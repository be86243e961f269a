import type { Audio } from '@/types/audio';

export const audio: Audio = {};
