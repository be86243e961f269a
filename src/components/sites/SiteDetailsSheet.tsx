import { PropertyList } from '@/components/common/PropertyList';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/overlay/Sheet';
import { formatDateTime } from '@/domain/records/formatTime';
import { formatRecordCounts } from '@/domain/records/recordCounts';
import type { Site } from '@/types/site';

export function SiteDetailsSheet({ site, onClose }: { site: Site; onClose(): void }) {
  return (
    <Sheet title="Site details" onClose={onClose}>
      <Text variant="heading" selectable>
        {site.name}
      </Text>
      {site.note !== '' && <Text selectable>{site.note}</Text>}
      <Text color="textSecondary">{formatRecordCounts(site)}</Text>
      <PropertyList
        properties={[
          { label: 'Created', value: formatDateTime(site.createdAt) },
          { label: 'Last activity', value: formatDateTime(site.updatedAt) },
        ]}
      />
    </Sheet>
  );
}
