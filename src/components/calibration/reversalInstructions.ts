import type { Placement } from '@/types/reading';

const EDGE_INSTRUCTIONS = {
  first: 'Stand the phone on its edge on a firm surface, and mark the spot. It need not be level.',
  second:
    'Turn it end for end on the same spot and the same edge. The screen now faces the other way.',
};

export const REVERSAL_INSTRUCTIONS: Record<Placement, { first: string; second: string }> = {
  faceUp: {
    first: 'Lay the phone on a firm surface, and mark the spot. It need not be level.',
    second:
      'Turn it half a turn on the same spot, screen still up, so that its top points the other way.',
  },
  faceDown: {
    first:
      'Press the back of the phone under a ceiling or beam, and mark the spot. It need not be level.',
    second:
      'Turn it half a turn on the same spot, screen still down, so that its top points the other way.',
  },
  leftEdge: EDGE_INSTRUCTIONS,
  rightEdge: EDGE_INSTRUCTIONS,
  uprightBack: {
    first: 'Press the back of the phone against a post with parallel sides. It need not be plumb.',
    second:
      'Press its back against the opposite side of the post. The screen now faces the other way.',
  },
  uprightEdge: {
    first:
      'Press the edge you measure with against a post with parallel sides. It need not be plumb.',
    second:
      'Press the same edge against the opposite side of the post. The screen now faces the other way.',
  },
};
