import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { EditorStore } from '@/stores/editorStore';
import { colors, radii, sizes, spacing } from '@/theme';

import { EDITOR_TOOLS, TOOL_ORDER } from './editorTools';

type ToolBarProps = { store: EditorStore; onSave(): void };

/** The tools, which scroll when they do not fit, and the Save button. */
export function ToolBar({ store, onSave }: ToolBarProps) {
  const activeTool = useStore(store, state => state.activeTool);
  return (
    <Bar $gap="xs">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Tool"
        contentContainerStyle={styles.tools}
      >
        {TOOL_ORDER.map(tool => {
          const { label, icon: Icon } = EDITOR_TOOLS[tool];
          const isActive = tool === activeTool;
          const color = isActive ? 'onPrimary' : 'textSecondary';
          return (
            <ToolButton
              key={tool}
              role="radio"
              aria-label={label}
              aria-checked={isActive}
              $isActive={isActive}
              onPress={() => store.getState().selectTool(tool)}
            >
              <Icon size={sizes.icon} color={colors[color]} />
              <Text variant="caption" color={color} numberOfLines={1}>
                {label}
              </Text>
            </ToolButton>
          );
        })}
      </ScrollView>
      <Button label="Save" onPress={onSave} />
    </Bar>
  );
}

const styles = StyleSheet.create({ tools: { flexGrow: 1 } });

const Bar = styled(Row)`
  padding: ${spacing.xs}px ${spacing.md}px;
  border-top-width: 1px;
  border-top-color: ${colors.border};
  background-color: ${colors.surface};
`;

const ToolButton = styled(Touchable)<{ $isActive: boolean }>`
  flex-grow: 1;
  align-items: center;
  padding: 0 ${spacing.xs}px;
  border-radius: ${radii.card}px;
  background-color: ${({ $isActive }) => ($isActive ? colors.primary : colors.surface)};
`;
