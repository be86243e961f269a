import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { NumberField } from '@/components/common/NumberField';
import { formatDegrees } from '@/domain/records/formatDegrees';
import { formatThreshold } from '@/domain/records/measurementProperties';
import {
  parseThreshold,
  proposeThreshold,
  THRESHOLD_RANGE_MESSAGE,
} from '@/domain/target/threshold';

type ThresholdFieldProps = {
  text: string;
  /** Angle mode's target, which shares the threshold. */
  targetDeg: number | null;
  /** An empty field is an error once the form has been submitted. */
  isValidated: boolean;
  onChangeText(text: string): void;
};

/** The threshold, with a proposal when it would accept a flat surface as `targetDeg`. */
export function ThresholdField({
  text,
  targetDeg,
  isValidated,
  onChangeText,
}: ThresholdFieldProps) {
  const { value: thresholdDeg, error } = parseThreshold(text);
  const proposedDeg = thresholdDeg === null ? null : proposeThreshold(targetDeg, thresholdDeg);
  const isMissing = isValidated && thresholdDeg === null;
  return (
    <Column>
      <NumberField
        label="Threshold"
        unit="degrees"
        value={text}
        error={error ?? (isMissing ? THRESHOLD_RANGE_MESSAGE : null)}
        onChangeText={onChangeText}
      />
      {targetDeg !== null && proposedDeg !== null && (
        <>
          <Notice
            tone="warning"
            message={`A flat pipe could pass for your ${formatDegrees(targetDeg)} slope target.`}
          />
          <Button
            label={`Use ${formatThreshold(proposedDeg)}`}
            variant="secondary"
            onPress={() => onChangeText(String(proposedDeg))}
          />
        </>
      )}
    </Column>
  );
}
