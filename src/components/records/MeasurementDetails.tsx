import { Field } from '@/components/common/Field';
import { Card } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { PropertyList } from '@/components/common/PropertyList';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { VoicePlayback } from '@/components/voice/VoicePlayback';
import { listMeasurementProperties } from '@/domain/records/measurementProperties';
import type { Measurement } from '@/types/measurement';

import { LinkedPhoto } from './LinkedPhoto';
import { ResultSummary } from './ResultSummary';
import { TagList } from './TagList';

export function MeasurementDetails({ measurement }: { measurement: Measurement }) {
  const { tagLabels, memo, audioPath, photoId } = measurement;
  return (
    <ScrollContent>
      <Card>
        <ResultSummary result={measurement} isLarge />
        {measurement.isImported && (
          <Notice
            tone="info"
            message="From a scanned report code. It was not made on this phone."
          />
        )}
      </Card>
      <PropertyList properties={listMeasurementProperties(measurement)} />
      {(tagLabels.length > 0 || memo !== '') && (
        <Card>
          <TagList labels={tagLabels} />
          {memo !== '' && <Text selectable>{memo}</Text>}
        </Card>
      )}
      {audioPath !== null && (
        <Field label="Voice memo">
          <VoicePlayback audioPath={audioPath} />
        </Field>
      )}
      {photoId !== null && (
        <Field label="Linked photo">
          <LinkedPhoto photoId={photoId} />
        </Field>
      )}
    </ScrollContent>
  );
}
