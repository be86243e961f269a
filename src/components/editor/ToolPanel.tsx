import { ScrollView, StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { describeTool } from '@/domain/guide/toolStatus';
import type { EditorStore } from '@/stores/editorStore';
import { colors, sizes, spacing } from '@/theme';

import { EDITOR_TOOLS } from './editorTools';
import { useThrottledGuide } from './useThrottledGuide';

/** Three blank lines, which reserve the status area's height at any font scale. */
const SPACER_TEXT = ' \n \n ';

/** The active tool's status and controls. Its height is constant, so that the photo never shifts. */
export function ToolPanel({ store }: { store: EditorStore }) {
  const activeTool = useStore(store, state => state.activeTool);
  const guide = useThrottledGuide(store);
  const { title, detail, isWarning } = describeTool(activeTool, guide, store.getState().geometry);
  const { Controls } = EDITOR_TOOLS[activeTool];
  return (
    <Panel>
      <View>
        <Text aria-hidden variant="label">
          {SPACER_TEXT}
        </Text>
        <ScrollView testID="tool-status" persistentScrollbar style={StyleSheet.absoluteFill}>
          <Text aria-live="polite" variant="label" color={isWarning ? 'warning' : 'text'}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </ScrollView>
      </View>
      <ControlRow $gap="xs">
        <Controls store={store} guide={guide} />
      </ControlRow>
    </Panel>
  );
}

const Panel = styled.View`
  padding: ${spacing.sm}px ${spacing.md}px 2px;
  background-color: ${colors.surface};
`;

const ControlRow = styled(Row)`
  height: ${sizes.touchTarget}px;
`;
