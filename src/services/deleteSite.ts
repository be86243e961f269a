import { deleteFiles } from './deleteFiles';
import type { Storage } from './prepareStorage';

export async function deleteSite({ recordStore, fileStore }: Storage, id: string): Promise<void> {
  const paths = await recordStore.listSiteFilePaths(id);
  await recordStore.deleteSite(id);
  await deleteFiles(fileStore, paths);
}
