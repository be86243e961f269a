import { useState } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { Column } from '@/components/common/layout';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import type { QrPayload } from '@/domain/report/qr/encodeQrPayload';
import { formatPayloadContents } from '@/domain/report/qr/formatQrSummary';
import { spacing } from '@/theme';

import { QrCode } from './QrCode';

const LENGTH_OPTIONS = [
  { value: false, label: 'Full code' },
  { value: true, label: 'Shorter code' },
];

type SiteCodeProps = { siteName: string; fullPayload: QrPayload; shortPayload: QrPayload };

export function SiteCode({ siteName, fullPayload, shortPayload }: SiteCodeProps) {
  const [isShort, setIsShort] = useState(false);
  const payload = isShort ? shortPayload : fullPayload;
  const canShorten = shortPayload.recordCount < fullPayload.recordCount;
  return (
    <ScrollView>
      <QrCode text={payload.text} />
      <Details $gap="md">
        <Column $gap="xs">
          <Text variant="heading" align="center" numberOfLines={2}>
            {siteName}
          </Text>
          <Text align="center" aria-live="polite">
            {formatPayloadContents(payload)}
          </Text>
        </Column>
        {canShorten && (
          <SegmentedControl
            label="Code length"
            options={LENGTH_OPTIONS}
            value={isShort}
            onChange={setIsShort}
          />
        )}
        <Text variant="caption" color="textSecondary" align="center">
          On the other phone, tap Scan on the Sites list.
          {canShorten && !isShort && ' If its camera struggles, use the shorter code.'} Photos,
          memos and checklists are not included.
        </Text>
      </Details>
    </ScrollView>
  );
}

const Details = styled(Column)`
  padding: ${spacing.md}px ${spacing.lg}px;
`;
