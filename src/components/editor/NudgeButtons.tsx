import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/IconButton';
import type { IconComponent } from '@/components/common/iconTypes';
import { getHandle, type EditorStore } from '@/stores/editorStore';
import type { Point } from '@/types/geometry';

import { useRepeatingPress } from './useRepeatingPress';

type Direction = { label: string; icon: IconComponent; offsetPx: Point };

const DIRECTIONS: Direction[] = [
  { label: 'Nudge left', icon: ArrowLeft, offsetPx: { x: -1, y: 0 } },
  { label: 'Nudge up', icon: ArrowUp, offsetPx: { x: 0, y: -1 } },
  { label: 'Nudge down', icon: ArrowDown, offsetPx: { x: 0, y: 1 } },
  { label: 'Nudge right', icon: ArrowRight, offsetPx: { x: 1, y: 0 } },
];

function NudgeButton({ store, label, icon, offsetPx }: Direction & { store: EditorStore }) {
  const isEnabled = useStore(store, state => getHandle(state, state.selectedHandleId)?.isPlaced);
  const { nudgeHandle, setIsAdjusting } = store.getState();
  const pressProps = useRepeatingPress(() => nudgeHandle(offsetPx), setIsAdjusting);
  return (
    <IconButton
      label={label}
      icon={icon}
      background="border"
      disabled={!isEnabled}
      {...pressProps}
    />
  );
}

/** Moves the selected handle one pixel at a time. */
export const NudgeButtons = memo(({ store }: { store: EditorStore }) => (
  <ButtonRow>
    {DIRECTIONS.map(direction => (
      <NudgeButton key={direction.label} store={store} {...direction} />
    ))}
  </ButtonRow>
));

const ButtonRow = styled.View`
  flex-direction: row;
  margin-left: auto;
`;
