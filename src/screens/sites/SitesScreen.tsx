import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { LIST_CONTENT_STYLE } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { SiteFormSheet } from '@/components/sites/SiteFormSheet';
import { SiteRow } from '@/components/sites/SiteRow';
import { useSites } from '@/hooks/useSites';

export function SitesScreen() {
  const navigation = useNavigation();
  const sitesQuery = useSites();
  const { showSheet } = useOverlayHost();
  const handleCreate = () => showSheet(closeSheet => <SiteFormSheet onClose={closeSheet} />);

  return (
    <Screen
      title="Sites"
      actions={<Chip label="Scan" onPress={() => navigation.navigate('Scan')} />}
      footer={<Button label="Create site" icon={Plus} onPress={handleCreate} />}
    >
      <QueryContent query={sitesQuery}>
        {sites => (
          <FlatList
            data={sites}
            contentContainerStyle={LIST_CONTENT_STYLE}
            renderItem={({ item }) => <SiteRow site={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={HardHat}
                title="No sites yet"
                message="A site keeps one job's records together, on this phone only."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
