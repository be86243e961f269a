import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Row } from '@/components/common/layout';
import { PropertyList } from '@/components/common/PropertyList';
import { Text } from '@/components/common/Text';
import type { Reversal } from '@/domain/calibration/reversal';
import { formatDegrees } from '@/domain/records/formatDegrees';
import { PLACEMENT_LABELS } from '@/domain/records/formatMeasurement';
import { formatOffset } from '@/domain/records/measurementProperties';
import { colors } from '@/theme';

import { ActiveZeroNotice } from './ActiveZeroNotice';

type ReversalResultProps = { reversal: Reversal; isSaved: boolean };

export function ReversalResult({ reversal, isSaved }: ReversalResultProps) {
  const { placement, offset, surfaceReading } = reversal;
  const properties = [
    { label: 'Placement', value: PLACEMENT_LABELS[placement] },
    {
      label: 'Phone’s offset',
      value: formatOffset({ placement, offset, offsetMethod: 'reversal' }),
    },
    { label: 'True angle of this surface', value: formatDegrees(surfaceReading.angleDeg) },
  ];
  return (
    <>
      <Row>
        {isSaved && <CircleCheck size={28} color={colors.ok} />}
        <Text role="heading" aria-live="polite" variant="value">
          {isSaved ? 'Calibration saved' : 'Not saved yet'}
        </Text>
      </Row>
      <PropertyList properties={properties} />
      {isSaved && <ActiveZeroNotice placement={placement} />}
    </>
  );
}
