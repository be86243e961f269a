import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import type { Report } from '@/domain/report/pdf/report';
import { getErrorMessage } from '@/domain/text/errorMessage';
import { formatCount } from '@/domain/text/formatCount';
import { renderReport, type ReportProgress } from '@/services/report/renderReport';

import { useKeepAwake } from './useKeepAwake';
import { useServices } from './useServices';
import { waitForPaint } from './waitForPaint';

/** Exports and shares one report at a time. Leaving the calling screen cancels the export. */
export function usePdfExport() {
  const services = useServices();
  const { confirmAction, showError } = useOverlayHost();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ReportProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useKeepAwake(progress !== null);

  const stopExport = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }, []);

  useFocusEffect(useCallback(() => stopExport, [stopExport]));

  function confirmUnreadablePhotos(unreadableCount: number) {
    return confirmAction({
      title: `${formatCount(unreadableCount, 'photo')} could not be read`,
      message: 'The PDF will show a notice in place of each missing or damaged photo.',
      confirmLabel: 'Export anyway',
      isDestructive: false,
    });
  }

  async function startExport(report: Report) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(null);
    try {
      const file = await renderReport(services, report, {
        signal,
        confirmUnreadablePhotos,
        async onProgress(nextProgress) {
          if (!signal.aborted) {
            setProgress(nextProgress);
            await waitForPaint();
          }
        },
      });
      if (file) {
        // Not awaited, because it may never settle.
        services.shareSheet.sharePdf(file).catch(showError);
      }
    } catch (error) {
      if (!signal.aborted) {
        setErrorMessage(getErrorMessage(error));
      }
    }
    // After a cancellation, the state may already belong to the next export.
    if (!signal.aborted) {
      stopExport();
    }
  }

  return { progress, errorMessage, startExport, stopExport };
}
