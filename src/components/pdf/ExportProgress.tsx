import FileText from 'lucide-react-native/icons/file-text';
import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Row } from '@/components/common/layout';
import type { ReportProgress } from '@/services/report/renderReport';
import { colors, radii, spacing } from '@/theme';

type ExportProgressProps = ReportProgress & { onCancel(): void };

/** Cancel is not docked, where the second tap of a double tap on the export button would hit it. */
export function ExportProgress({ embeddedCount, photoCount, onCancel }: ExportProgressProps) {
  const message =
    embeddedCount < photoCount
      ? `Adding photo ${embeddedCount + 1} of ${photoCount}`
      : 'Laying out the pages';
  const percent = Math.round((100 * (embeddedCount + 1)) / (photoCount + 2));
  return (
    <EmptyState icon={FileText} title="Creating the PDF" message={message}>
      <ProgressRow>
        <Track
          accessible
          role="progressbar"
          aria-label="Export progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Bar $percent={percent} />
        </Track>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      </ProgressRow>
      <CancelButton label="Cancel export" variant="secondary" onPress={onCancel} />
    </EmptyState>
  );
}

const ProgressRow = styled(Row)`
  align-self: stretch;
`;

const Track = styled.View`
  flex: 1;
  overflow: hidden;
  border-radius: ${radii.pill}px;
  background-color: ${colors.border};
`;

const Bar = styled.View<{ $percent: number }>`
  width: ${({ $percent }) => $percent}%;
  height: ${spacing.sm}px;
  background-color: ${colors.primary};
`;

const CancelButton = styled(Button)`
  margin-top: ${spacing.md}px;
`;
