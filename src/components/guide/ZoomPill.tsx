import styled from 'styled-components/native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { listZoomSteps } from '@/domain/guide/cameraZoom';
import { roundToTenth } from '@/domain/math/numbers';
import { colors, radii, spacing } from '@/theme';

type ZoomPillProps = { zoom: number; maxZoom: number; onChange(zoom: number): void };

/** After a pinch, the step below `zoom` shows the exact value. */
export function ZoomPill({ zoom, maxZoom, onChange }: ZoomPillProps) {
  const steps = listZoomSteps(maxZoom);
  if (steps.length < 2) {
    return null;
  }
  const selectedStep = Math.max(...steps.filter(step => step <= zoom));
  return (
    <Track role="radiogroup" aria-label="Zoom">
      {steps.map(step => {
        const isSelected = step === selectedStep;
        return (
          <Touchable
            key={step}
            role="radio"
            aria-label={`Zoom ${step}×`}
            aria-checked={isSelected}
            onPress={() => onChange(step)}
          >
            <Step $isSelected={isSelected}>
              <Text variant="label" color={isSelected ? 'text' : 'onPrimary'} isTabular>
                {`${isSelected ? roundToTenth(zoom) : step}×`}
              </Text>
            </Step>
          </Touchable>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  margin-left: auto;
  border-radius: ${radii.pill}px;
  background-color: ${colors.primary};
`;

const Step = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  margin: ${spacing.xs}px;
  padding: 0 ${spacing.xs}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.surface : 'transparent')};
`;
