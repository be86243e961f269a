import Crosshair from 'lucide-react-native/icons/crosshair';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import PenLine from 'lucide-react-native/icons/pen-line';

import type { IconComponent } from '@/components/common/iconTypes';
import type { EditorTool } from '@/types/layer';

export const TOOL_ORDER: EditorTool[] = ['annotate', 'centerLine', 'findCenter', 'checkPlumb'];

export const EDITOR_TOOLS: Record<EditorTool, { label: string; icon: IconComponent }> = {
  annotate: { label: 'Mark up', icon: PenLine },
  centerLine: { label: 'Centre line', icon: Crosshair },
  findCenter: { label: 'Find centre', icon: Grid2x2 },
  checkPlumb: { label: 'Check plumb', icon: MoveVertical },
};
