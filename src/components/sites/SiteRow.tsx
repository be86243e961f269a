import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/common/ListRow';
import { formatDateTime } from '@/domain/records/formatTime';
import { formatCount } from '@/domain/text/formatCount';
import type { Site } from '@/types/site';

export function SiteRow({ site }: { site: Site }) {
  const navigation = useNavigation();
  const recordCount = site.measurementCount + site.photoCount + site.checklistCount;
  return (
    <ListRow
      testID="site-row"
      title={site.name}
      subtitle={`${formatCount(recordCount, 'record')} · ${formatDateTime(site.updatedAt)}`}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    />
  );
}
