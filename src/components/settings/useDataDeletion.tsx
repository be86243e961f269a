import { ProgressDialog } from '@/components/common/ProgressDialog';
import { useOverlayHost, type DialogOptions } from '@/components/overlay/overlayContext';
import { formatRecordCounts, sumRecordCounts } from '@/domain/records/recordCounts';
import { formatCount } from '@/domain/text/formatCount';
import { useResetApp } from '@/hooks/useResetApp';
import { useServices } from '@/hooks/useServices';
import { deleteAllData } from '@/services/deleteAllData';
import type { Site } from '@/types/site';

const RETRY_DIALOG: DialogOptions = {
  title: 'Some files are left',
  message: 'Your records are deleted, but some files could not be removed from the phone.',
  confirmLabel: 'Try again',
  cancelLabel: 'Leave them',
};

function buildDeleteDialog(sites: Site[]): DialogOptions {
  const contents = `${formatCount(sites.length, 'site')}, ${formatRecordCounts(sumRecordCounts(sites))}`;
  return {
    title: 'Delete all data?',
    message: `${contents} will be gone for good, with every voice memo, tag, template, calibration and setting.`,
    confirmLabel: 'Delete everything',
  };
}

/** Returns a function that asks for confirmation, deletes all data and resets the running app. */
export function useDataDeletion(): () => void {
  const services = useServices();
  const resetApp = useResetApp();
  const { confirmAction, showSheet, showError } = useOverlayHost();

  async function deleteWithProgress(): Promise<boolean> {
    let closeProgress: (() => void) | undefined;
    showSheet(closeSheet => {
      closeProgress = closeSheet;
      return <ProgressDialog message="Deleting…" />;
    });
    const { isComplete } = await deleteAllData(services).finally(closeProgress);
    return isComplete;
  }

  async function confirmDeletion() {
    if (!(await confirmAction(buildDeleteDialog(await services.recordStore.listSites())))) {
      return;
    }
    let isComplete = await deleteWithProgress();
    // The rows are gone, so a failed retry must not skip the reset.
    while (!isComplete && (await confirmAction(RETRY_DIALOG))) {
      isComplete = await deleteWithProgress().catch(() => false);
    }
    resetApp();
  }

  return () => confirmDeletion().catch(showError);
}
