import HardHat from 'lucide-react-native/icons/hard-hat';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { LIST_CONTENT_STYLE } from '@/components/common/layout';
import type { Site } from '@/types/site';

import { SiteRow } from './SiteRow';

export function SiteList({ sites }: { sites: Site[] }) {
  return (
    <FlatList
      data={sites}
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={5}
      renderItem={({ item }) => <SiteRow site={item} />}
      ListEmptyComponent={
        <EmptyState
          icon={HardHat}
          title="No sites yet"
          message="A site keeps one job's records together, on this phone only."
        />
      }
    />
  );
}
