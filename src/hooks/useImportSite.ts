import { useRecordMutation } from './useRecordMutation';
import { useServices } from './useServices';

export function useImportSite() {
  return useRecordMutation(useServices().recordStore.importSite);
}
