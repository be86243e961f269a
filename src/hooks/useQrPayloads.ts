import { useQuery } from '@tanstack/react-query';

import { encodeQrPayload, MAX_QR_RECORD_COUNT } from '@/domain/report/qr/encodeQrPayload';

import { RECORDS_KEY } from './useRecordMutation';
import { useServices } from './useServices';

const SHORT_PAYLOAD_RECORD_COUNT = 10;

/** A site's full payload, and a shorter one whose code is easier to scan. */
export function useQrPayloads(siteId: string) {
  const { recordStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, 'qrPayloads', siteId],
    async queryFn() {
      const [site, measurements] = await Promise.all([
        recordStore.getSite(siteId),
        recordStore.listMeasurements({ siteId }, { offset: 0, limit: MAX_QR_RECORD_COUNT }),
      ]);
      if (!site) {
        return null;
      }
      return {
        siteName: site.name,
        fullPayload: encodeQrPayload(site, measurements),
        shortPayload: encodeQrPayload(site, measurements.slice(0, SHORT_PAYLOAD_RECORD_COUNT)),
      };
    },
  });
}
