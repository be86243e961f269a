import { useOverlayHost } from '@/components/overlay/overlayContext';
import { formatRecordCounts } from '@/domain/records/recordCounts';
import { useDeleteSite } from '@/hooks/useSites';
import type { Site } from '@/types/site';

/** Returns a function that asks for confirmation, deletes the site and reports the outcome. */
export function useSiteDeletion(onDeleted?: () => void): (site: Site) => void {
  const deleteSite = useDeleteSite();
  const { confirmAction, showToast, showError } = useOverlayHost();

  async function confirmDeletion(site: Site) {
    const isConfirmed = await confirmAction({
      title: 'Delete this site?',
      message: `“${site.name}” and its ${formatRecordCounts(site)} will be gone for good.`,
      confirmLabel: 'Delete site',
    });
    if (isConfirmed) {
      await deleteSite(site.id);
      onDeleted?.();
      showToast({ message: 'Site deleted' });
    }
  }

  return site => confirmDeletion(site).catch(showError);
}
