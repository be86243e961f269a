import { Card, Column } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { ResultSummary } from '@/components/records/ResultSummary';
import { formatDateTime } from '@/domain/records/formatTime';
import { formatOmittedRecords, formatRecordTotals } from '@/domain/report/qr/formatQrSummary';
import { convertRecordToResult } from '@/domain/report/qr/importedSite';
import type { ImportedSite } from '@/types/importedSite';

export function ScannedSummary({ site }: { site: ImportedSite }) {
  const { siteName, records, omittedCount } = site;
  const hasRecords = records.length > 0;
  return (
    <ScrollContent>
      <Column>
        <Text variant="title">{siteName}</Text>
        <Text>{hasRecords ? formatRecordTotals(records) : 'This code holds no records.'}</Text>
        {omittedCount > 0 && <Notice tone="warning" message={formatOmittedRecords(omittedCount)} />}
        {hasRecords && (
          <Text variant="caption" color="textSecondary">
            Judgments are the sender's. A code does not say what the target or threshold was, or
            whether a reading was zeroed.
          </Text>
        )}
      </Column>
      <Column>
        {records.map((record, index) => (
          <Card key={index} accessible testID="scanned-record">
            <Text variant="caption" color="textSecondary">
              {formatDateTime(record.time)}
            </Text>
            <ResultSummary result={convertRecordToResult(record)} />
          </Card>
        ))}
      </Column>
    </ScrollContent>
  );
}
