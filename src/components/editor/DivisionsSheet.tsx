import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Column, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/overlay/Sheet';
import { MAX_DIVISION_COUNT, MIN_DIVISION_COUNT } from '@/domain/guide/findCenter';
import { getFindCenterState, updateFindCenter } from '@/domain/guide/guideHandles';
import type { EditorStore } from '@/stores/editorStore';

type DivisionStepperProps = {
  store: EditorStore;
  label: string;
  field: 'columnCount' | 'rowCount';
};

function DivisionStepper({ store, label, field }: DivisionStepperProps) {
  const count = useStore(store, state => getFindCenterState(state.markup.guide)[field]);
  const setCount = (newCount: number) =>
    store.getState().updateGuide(guide => updateFindCenter(guide, { [field]: newCount }));
  return (
    <Row>
      <Fill>
        <Text variant="heading">{label}</Text>
      </Fill>
      <IconButton
        label={`Fewer ${label.toLowerCase()}`}
        icon={Minus}
        background="border"
        disabled={count <= MIN_DIVISION_COUNT}
        onPress={() => setCount(count - 1)}
      />
      <CountText aria-live="polite" variant="title" align="center" isTabular>
        {count}
      </CountText>
      <IconButton
        label={`More ${label.toLowerCase()}`}
        icon={Plus}
        background="border"
        disabled={count >= MAX_DIVISION_COUNT}
        onPress={() => setCount(count + 1)}
      />
    </Row>
  );
}

/** Each step applies at once, so that the lines change behind the sheet. */
export function DivisionsSheet({ store, onClose }: { store: EditorStore; onClose(): void }) {
  return (
    <Sheet
      title="Equal divisions"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Column>
        <DivisionStepper store={store} label="Parts across" field="columnCount" />
        <DivisionStepper store={store} label="Parts down" field="rowCount" />
      </Column>
    </Sheet>
  );
}

const CountText = styled(Text)`
  min-width: 36px;
`;
