import Check from 'lucide-react-native/icons/check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';

import { Chip } from '@/components/common/Chip';
import { JudgmentBadge } from '@/components/common/JudgmentBadge';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { resolveCapturePose } from '@/domain/guide/capturePose';
import { checkPlumb } from '@/domain/guide/checkPlumb';
import type { EditorStore } from '@/stores/editorStore';
import type { GuideState } from '@/types/layer';

import { DivisionsSheet } from './DivisionsSheet';
import { NudgeButtons } from './NudgeButtons';
import { RealSizeSheet } from './RealSizeSheet';
import { ToolButton } from './ToolButton';

type ToolControlsProps = { store: EditorStore; guide: GuideState };

export function CenterLineControls({ store, guide: { hasCenterLine } }: ToolControlsProps) {
  const { geometry, updateGuide } = store.getState();
  const { fault } = resolveCapturePose(geometry.capturePose);
  return (
    <Chip
      label={fault ? 'Show centre mark' : 'Show plumb and level lines'}
      icon={hasCenterLine ? Check : Plus}
      isSelected={hasCenterLine}
      onPress={() => updateGuide(guide => ({ ...guide, hasCenterLine: !guide.hasCenterLine }))}
    />
  );
}

export function FindCenterControls({ store }: ToolControlsProps) {
  const { showSheet } = useOverlayHost();

  function handleEditSize() {
    showSheet(closeSheet => <RealSizeSheet store={store} onClose={closeSheet} />);
  }

  function handleEditDivisions() {
    showSheet(closeSheet => <DivisionsSheet store={store} onClose={closeSheet} />);
  }

  return (
    <>
      <ToolButton label="Size" icon={Ruler} onPress={handleEditSize} />
      <ToolButton label="Divide" icon={Columns3} onPress={handleEditDivisions} />
      <NudgeButtons store={store} />
    </>
  );
}

export function CheckPlumbControls({ store, guide }: ToolControlsProps) {
  const { geometry } = store.getState();
  if (resolveCapturePose(geometry.capturePose).fault) {
    return null;
  }
  const { reading } = checkPlumb(guide.checkPlumb, geometry);
  return (
    <>
      {reading && (
        <JudgmentBadge testID="plumb-judgment" judgment={reading.result.judgment} isLarge />
      )}
      <NudgeButtons store={store} />
    </>
  );
}
