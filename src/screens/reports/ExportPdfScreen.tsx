import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ExportProgress } from '@/components/pdf/ExportProgress';
import { ReportOptions } from '@/components/pdf/ReportOptions';
import { ALL_DATES } from '@/domain/records/dateRange';
import { ALL_SECTIONS, createReport, validateReport } from '@/domain/report/pdf/report';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePdfExport } from '@/hooks/usePdfExport';
import { useReportRecords } from '@/hooks/useReportRecords';
import { useSite } from '@/hooks/useSites';
import type { RouteProps } from '@/navigation/routes';

const TITLE = 'Export PDF';

export function ExportPdfScreen({ route }: RouteProps<'ExportPdf'>) {
  const [dateRange, setDateRange] = useState(ALL_DATES);
  const [sections, setSections] = useState(ALL_SECTIONS);
  const siteQuery = useSite(route.params.siteId);
  const recordsQuery = useReportRecords(route.params.siteId, dateRange);
  const { progress, errorMessage, startExport, stopExport } = usePdfExport();
  const { runAction } = useExclusiveAction<'export'>();
  const { data: site } = siteQuery;
  const { data: records } = recordsQuery;

  if (!site || !records) {
    return (
      <Screen title={TITLE}>
        <QueryContent<unknown> query={site ? recordsQuery : siteQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  if (site.measurementCount + site.photoCount + site.checklistCount === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={FileText}
          title="Nothing to export"
          message="Save a measurement, a photo or a checklist to this site first."
        />
      </Screen>
    );
  }
  if (progress) {
    return (
      <Screen title={TITLE}>
        <ExportProgress {...progress} onCancel={stopExport} />
      </Screen>
    );
  }

  const report = createReport(records, { site, dateRange, sections });
  const validationMessage = validateReport(report);

  // The export is not awaited, so that a canceled one does not block the next.
  function handleExport() {
    runAction('export', () => {
      startExport(report);
    });
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <Notice
            tone={validationMessage ? 'warning' : 'error'}
            message={validationMessage ?? errorMessage}
          />
          <Button
            label="Create and share PDF"
            icon={Share2}
            disabled={validationMessage !== null || recordsQuery.isFetching}
            onPress={handleExport}
          />
        </>
      }
    >
      <ReportOptions
        report={report}
        records={records}
        onChangeDateRange={setDateRange}
        onChangeSections={setSections}
      />
    </Screen>
  );
}
