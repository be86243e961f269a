import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { formatDateTime } from '@/domain/records/formatTime';
import { countRecords } from '@/domain/records/recordCounts';
import { formatCount } from '@/domain/text/formatCount';
import type { Site } from '@/types/site';

import { useSiteDeletion } from './useSiteDeletion';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete site' }];

export const SiteRow = memo(({ site }: { site: Site }) => {
  const navigation = useNavigation();
  const requestDeletion = useSiteDeletion();
  const handleDelete = () => requestDeletion(site);
  const handlePress = () => navigation.navigate('SiteDetail', { siteId: site.id });
  return (
    <SwipeToDelete label={`Delete ${site.name}`} onDelete={handleDelete}>
      {isOpen => (
        <ListRow
          testID="site-row"
          title={site.name}
          subtitle={`${formatCount(countRecords(site), 'record')} · ${formatDateTime(site.updatedAt)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleDelete}
          onPress={isOpen ? undefined : handlePress}
        />
      )}
    </SwipeToDelete>
  );
});
