import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/layout';
import type { EditorStore } from '@/stores/editorStore';

export function HistoryButtons({ store }: { store: EditorStore }) {
  const canUndo = useStore(store, state => state.undoStack.length > 0);
  const canRedo = useStore(store, state => state.redoStack.length > 0);
  const { undoEdit, redoEdit } = store.getState();
  return (
    <Row $gap="xs">
      <IconButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={undoEdit} />
      <IconButton label="Redo" icon={Redo2} disabled={!canRedo} onPress={redoEdit} />
    </Row>
  );
}
