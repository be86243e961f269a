import styled from 'styled-components/native';

import type { IconComponent } from '@/components/common/iconTypes';
import { Column, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { formatDuration } from '@/domain/records/formatDuration';
import { colors, radii, spacing } from '@/theme';

type VoiceBarProps = TouchableProps & {
  label: string;
  icon: IconComponent;
  /** Shows the elapsed time and the progress track when defined. */
  elapsedMs?: number;
  durationMs?: number;
};

/** The full-width button that records, plays or stops a voice memo. */
export function VoiceBar({ label, icon: Icon, elapsedMs, durationMs, ...props }: VoiceBarProps) {
  const timeText = [elapsedMs, durationMs]
    .filter(timeMs => timeMs !== undefined)
    .map(formatDuration)
    .join(' / ');
  const elapsedRatio = elapsedMs && durationMs ? Math.min(elapsedMs / durationMs, 1) : 0;
  return (
    <Bar aria-label={label} {...props}>
      <Disc>
        <Icon size={18} color={colors.onPrimary} />
      </Disc>
      <Content $gap="xs">
        <Row>
          <Fill>
            <Text variant="label" numberOfLines={1}>
              {label}
            </Text>
          </Fill>
          <Text variant="label" color="textSecondary" isTabular>
            {timeText}
          </Text>
        </Row>
        {elapsedMs !== undefined && (
          <Track>
            <Progress style={{ width: `${elapsedRatio * 100}%` }} />
          </Track>
        )}
      </Content>
    </Bar>
  );
}

const Bar = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: 6px ${spacing.lg}px 6px 6px;
  border-width: 1px;
  border-color: ${colors.border};
  border-radius: ${radii.pill}px;
  background-color: ${colors.surfaceMuted};
`;

const Disc = styled.View`
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  background-color: ${colors.primary};
`;

const Content = styled(Column)`
  flex: 1;
`;

const Track = styled.View`
  overflow: hidden;
  border-radius: ${radii.pill}px;
  background-color: ${colors.border};
`;

const Progress = styled.View`
  height: 4px;
  background-color: ${colors.primary};
`;
