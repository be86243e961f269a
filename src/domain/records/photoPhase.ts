import type { PhotoPhase } from '@/types/photo';

/** In display order. */
export const PHOTO_PHASES: PhotoPhase[] = ['before', 'after', 'other'];

export const PHASE_LABELS: Record<PhotoPhase, string> = {
  before: 'Before',
  after: 'After',
  other: 'Other',
};
