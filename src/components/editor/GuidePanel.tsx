import { describeTool } from '@/domain/guide/toolStatus';
import type { EditorStore } from '@/stores/editorStore';
import type { GuideTool } from '@/types/layer';

import { CenterLineControls, CheckPlumbControls, FindCenterControls } from './ToolControls';
import { ToolPanel } from './ToolPanel';
import { useThrottledGuide } from './useThrottledGuide';

const CONTROLS = {
  centerLine: CenterLineControls,
  findCenter: FindCenterControls,
  checkPlumb: CheckPlumbControls,
};

export function GuidePanel({ store, tool }: { store: EditorStore; tool: GuideTool }) {
  const guide = useThrottledGuide(store);
  const Controls = CONTROLS[tool];
  return (
    <ToolPanel status={describeTool(tool, guide, store.getState().geometry)}>
      <Controls store={store} guide={guide} />
    </ToolPanel>
  );
}
