import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import type { ToolStatus } from '@/domain/guide/toolStatus';
import { colors, sizes, spacing } from '@/theme';

/**
 * Reserves three lines for the status. The first is as wide as a plumb reading,
 * so a font scale at which that reading wraps reserves a fourth.
 */
const SPACER_TEXT = `${'0 '.repeat(24)}0\n0\n0`;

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
      <View>
        <Spacer aria-hidden variant="label">
          {SPACER_TEXT}
        </Spacer>
        <StatusRow $gap="xs" style={StyleSheet.absoluteFill}>
          <StatusScrollView testID="tool-status" persistentScrollbar>
            <Text aria-live="polite" variant="label" color={status.isWarning ? 'warning' : 'text'}>
              {status.title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {status.detail}
            </Text>
          </StatusScrollView>
          {actions}
        </StatusRow>
      </View>
      <ControlRow $gap="xs">{children}</ControlRow>
    </Panel>
  );
}

const Panel = styled.View`
  padding: ${spacing.sm}px ${spacing.md}px 2px;
  background-color: ${colors.surface};
`;

const Spacer = styled(Text)`
  min-height: ${sizes.touchTarget}px;
  opacity: 0;
`;

const StatusRow = styled(Row)`
  align-items: flex-start;
`;

const StatusScrollView = styled.ScrollView`
  flex: 1;
  align-self: stretch;
`;

const ControlRow = styled(Row)`
  height: ${sizes.touchTarget}px;
`;
