import Tag from 'lucide-react-native/icons/tag';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { LIST_CONTENT_STYLE } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { TagRow } from '@/components/settings/TagRow';
import { useTagUsage } from '@/hooks/useTags';

export function TagsScreen() {
  const query = useTagUsage();
  return (
    <Screen title="Tags">
      <QueryContent query={query}>
        {tags => (
          <FlatList
            data={tags}
            contentContainerStyle={LIST_CONTENT_STYLE}
            renderItem={({ item }) => <TagRow tag={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={Tag}
                title="No tags yet"
                message="Add a tag when you save a measurement, and search for it later."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
