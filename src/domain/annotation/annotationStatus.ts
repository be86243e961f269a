import type { ToolStatus } from '@/domain/guide/toolStatus';
import type { Annotation, AnnotationTool } from '@/types/layer';

const MOVE_HINT = 'Drag it to move it.';

export const ANNOTATION_TOOL_STATUSES: Record<AnnotationTool, ToolStatus> = {
  select: { title: 'Tap a mark to select it', detail: 'Then move it, recolour it or delete it.' },
  arrow: {
    title: 'Drag to draw an arrow',
    detail: 'It points to where you lift your finger.\nTap a mark to select it.',
  },
  circle: {
    title: 'Drag to draw a circle',
    detail: 'Start at its centre and drag outward.\nTap a mark to select it.',
  },
};

export const SELECTION_STATUSES: Record<Annotation['type'], ToolStatus> = {
  arrow: { title: 'Arrow selected', detail: MOVE_HINT },
  circle: { title: 'Circle selected', detail: MOVE_HINT },
  angle: { title: 'Angle label selected', detail: 'Drag it next to what you measured.' },
  levelOk: {
    title: 'Level OK stamp selected',
    detail: `${MOVE_HINT} It is your own statement, not a reading.`,
  },
  text: { title: 'Text selected', detail: MOVE_HINT },
};
