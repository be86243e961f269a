import styled from 'styled-components/native';
import { useStore } from 'zustand';

import type { EditorStore } from '@/stores/editorStore';
import { colors, spacing } from '@/theme';

import { EDITOR_TOOLS, TOOL_ORDER } from './editorTools';
import { ToolButton } from './ToolButton';

export function ToolBar({ store }: { store: EditorStore }) {
  const activeTool = useStore(store, state => state.activeTool);
  return (
    <Bar role="radiogroup" aria-label="Tool">
      {TOOL_ORDER.map(tool => (
        <ToolButton
          key={tool}
          {...EDITOR_TOOLS[tool]}
          activeTone="primary"
          isActive={tool === activeTool}
          onPress={() => store.getState().selectTool(tool)}
        />
      ))}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-top-width: 1px;
  border-top-color: ${colors.border};
  background-color: ${colors.surface};
`;
