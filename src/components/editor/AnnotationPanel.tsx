import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Circle from 'lucide-react-native/icons/circle';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Trash from 'lucide-react-native/icons/trash';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Type from 'lucide-react-native/icons/type';
import { useStore } from 'zustand';

import { Chip } from '@/components/common/Chip';
import { ANNOTATION_TOOL_STATUSES, SELECTION_STATUSES } from '@/domain/annotation/annotationStatus';
import { getSelection, type EditorStore } from '@/stores/editorStore';

import { ToolButton } from './ToolButton';
import { ToolPanel } from './ToolPanel';
import { useLabelActions } from './useLabelActions';

const DRAG_TOOLS = [
  { tool: 'select', label: 'Select', icon: MousePointer2 },
  { tool: 'arrow', label: 'Arrow', icon: MoveUpRight },
  { tool: 'circle', label: 'Circle', icon: Circle },
] as const;

export function AnnotationPanel({ store }: { store: EditorStore }) {
  const activeTool = useStore(store, state => state.annotationTool);
  const selectedType = useStore(store, state => getSelection(state)?.type);
  const { selectAnnotationTool, deleteSelection } = store.getState();
  const { handleAddAngle, handleAddStamp, handleAddText, handleEditText } = useLabelActions(store);

  const status = selectedType
    ? SELECTION_STATUSES[selectedType]
    : ANNOTATION_TOOL_STATUSES[activeTool];
  const actions = selectedType && (
    <>
      {selectedType === 'text' && <Chip label="Edit text" onPress={handleEditText} />}
      <Chip label="Delete" icon={Trash} onPress={deleteSelection} />
    </>
  );
  return (
    <ToolPanel status={status} actions={actions}>
      {DRAG_TOOLS.map(({ tool, ...buttonProps }) => (
        <ToolButton
          key={tool}
          {...buttonProps}
          isActive={tool === activeTool}
          onPress={() => selectAnnotationTool(tool)}
        />
      ))}
      <ToolButton
        label="Angle"
        aria-label="Angle label"
        icon={TriangleRight}
        onPress={handleAddAngle}
      />
      <ToolButton label="Level OK" icon={BadgeCheck} onPress={handleAddStamp} />
      <ToolButton label="Text" icon={Type} onPress={handleAddText} />
    </ToolPanel>
  );
}
