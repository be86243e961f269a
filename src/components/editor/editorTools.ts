import Crosshair from 'lucide-react-native/icons/crosshair';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ComponentType } from 'react';

import type { IconComponent } from '@/components/common/iconTypes';
import type { GuideTool } from '@/types/layer';

import {
  CenterLineControls,
  CheckPlumbControls,
  FindCenterControls,
  type ToolControlsProps,
} from './ToolControls';

type ToolDefinition = {
  label: string;
  icon: IconComponent;
  /** The content of the row above the tool bar. */
  Controls: ComponentType<ToolControlsProps>;
};

export const TOOL_ORDER: GuideTool[] = ['centerLine', 'findCenter', 'checkPlumb'];

export const EDITOR_TOOLS: Record<GuideTool, ToolDefinition> = {
  centerLine: { label: 'Centre line', icon: Crosshair, Controls: CenterLineControls },
  findCenter: { label: 'Find centre', icon: Grid2x2, Controls: FindCenterControls },
  checkPlumb: { label: 'Check plumb', icon: MoveVertical, Controls: CheckPlumbControls },
};
