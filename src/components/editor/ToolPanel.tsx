import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import type { ToolStatus } from '@/domain/guide/toolStatus';
import { colors, sizes, spacing } from '@/theme';

/** Three blank lines, which reserve the status area's height at any font scale. */
const SPACER_TEXT = ' \n \n ';

type ToolPanelProps = {
  status: ToolStatus;
  /** Buttons at the right of the status. */
  actions?: ReactNode;
  children: ReactNode;
};

/** A tool's status above its controls. The height is constant, so that the photo never shifts. */
export function ToolPanel({ status, actions, children }: ToolPanelProps) {
  return (
    <Panel>
      <StatusRow $gap="xs">
        <Fill>
          <Text aria-hidden variant="label">
            {SPACER_TEXT}
          </Text>
          <ScrollView testID="tool-status" persistentScrollbar style={StyleSheet.absoluteFill}>
            <Text aria-live="polite" variant="label" color={status.isWarning ? 'warning' : 'text'}>
              {status.title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {status.detail}
            </Text>
          </ScrollView>
        </Fill>
        {actions}
      </StatusRow>
      <ControlRow $gap="xs">{children}</ControlRow>
    </Panel>
  );
}

const Panel = styled.View`
  padding: ${spacing.sm}px ${spacing.md}px 2px;
  background-color: ${colors.surface};
`;

const StatusRow = styled(Row)`
  min-height: ${sizes.touchTarget}px;
  align-items: flex-start;
`;

const ControlRow = styled(Row)`
  height: ${sizes.touchTarget}px;
`;
