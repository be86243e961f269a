import { Card, Column, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { PlacementPicture } from '@/components/measure/PlacementPicture';
import { PLACEMENTS } from '@/domain/calibration/calibrationStatus';
import { selectOffsetBasis } from '@/domain/measurement/offsets';
import { formatOffsetBasis, PLACEMENT_LABELS } from '@/domain/records/formatMeasurement';
import { useCalibrations } from '@/hooks/useCalibrations';

const METHOD_COLORS = { reversal: 'ok', plumbLine: 'ok', zero: 'warning' } as const;

/** The offset in force for each placement. */
export function PlacementStatusList() {
  const calibrations = useCalibrations();
  return (
    <Card>
      <Column $gap="xs">
        <Text role="heading" variant="label">
          Each placement has its own calibration
        </Text>
        <Text variant="caption" color="textSecondary">
          To choose one, place the phone that way.
        </Text>
      </Column>
      {PLACEMENTS.map(placement => {
        const basis = selectOffsetBasis(calibrations, placement);
        const label = PLACEMENT_LABELS[placement];
        const status = formatOffsetBasis(basis);
        return (
          <Row key={placement} accessible aria-label={`${label}: ${status}`}>
            <PlacementPicture placement={placement} size={32} />
            <Fill>
              <Text>{label}</Text>
            </Fill>
            <Text
              variant="label"
              color={basis.offsetMethod ? METHOD_COLORS[basis.offsetMethod] : 'textSecondary'}
            >
              {status}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
