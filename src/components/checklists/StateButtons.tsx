import { useRef } from 'react';
import styled from 'styled-components/native';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/touch';
import { colors, radii, spacing, type ColorName } from '@/theme';
import type { ChecklistItem, ChecklistItemState } from '@/types/checklist';

import { STATE_STYLES } from './stateStyles';

const STATES = ['OK', 'NG', 'NA'] as const;

type StateButtonsProps = {
  item: ChecklistItem;
  /** Resolves to whether `state` was stored. */
  onChange(state: ChecklistItemState): Promise<boolean>;
};

type Tap = { state: ChecklistItemState; timeMs: number; status: 'pending' | 'stored' | 'failed' };

/** Shows the stored state only. Tapping it again clears it; a double tap counts as one tap. */
export function StateButtons({ item, onChange }: StateButtonsProps) {
  const lastTapRef = useRef<Tap | null>(null);

  async function handlePress(state: ChecklistItemState) {
    const lastTap = lastTapRef.current;
    const hasRecentTap =
      lastTap?.status === 'pending' ||
      (lastTap?.status === 'stored' &&
        Math.abs(Date.now() - lastTap.timeMs) < DOUBLE_TAP_INTERVAL_MS);
    if (hasRecentTap && lastTap.state === state) {
      return;
    }
    // After a recent tap `item.state` may be stale, so a correction never clears.
    const isClearing = state === item.state && !hasRecentTap;
    const tap: Tap = { state, timeMs: Date.now(), status: 'pending' };
    lastTapRef.current = tap;
    tap.status = (await onChange(isClearing ? 'unset' : state)) ? 'stored' : 'failed';
  }

  return (
    <Row role="radiogroup" aria-label={item.text} $gap="xs">
      {STATES.map(state => {
        const { Icon, color } = STATE_STYLES[state];
        const isSelected = state === item.state;
        const foreground = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <StateButton
            key={state}
            role="radio"
            aria-label={`${state}, item ${item.order + 1}`}
            aria-checked={isSelected}
            $fill={isSelected ? color : null}
            onPress={() => handlePress(state)}
          >
            {isSelected && <Icon size={16} strokeWidth={3} color={colors[foreground]} />}
            <Text variant="heading" color={foreground} numberOfLines={1}>
              {state}
            </Text>
          </StateButton>
        );
      })}
    </Row>
  );
}

const StateButton = styled(Touchable)<{ $fill: ColorName | null }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  border-width: 1px;
  border-color: ${({ $fill }) => colors[$fill ?? 'borderStrong']};
  border-radius: ${radii.pill}px;
  background-color: ${({ $fill }) => colors[$fill ?? 'surface']};
`;
