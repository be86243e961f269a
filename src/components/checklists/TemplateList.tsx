import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { LIST_CONTENT_STYLE } from '@/components/common/layout';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { formatCount } from '@/domain/text/formatCount';
import { useTemplates } from '@/hooks/useTemplates';

export function TemplateList({ onSelect }: { onSelect(templateId: string): void }) {
  const query = useTemplates();
  return (
    <QueryContent query={query}>
      {templates => (
        <FlatList
          data={templates}
          contentContainerStyle={LIST_CONTENT_STYLE}
          renderItem={({ item: template }) => (
            <ListRow
              testID="template-row"
              icon={ClipboardList}
              title={template.name}
              subtitle={formatCount(template.items.length, 'item')}
              onPress={() => onSelect(template.id)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={ClipboardList}
              title="No templates yet"
              message="Write a list of checks once, then run it as a checklist on any site."
            />
          }
        />
      )}
    </QueryContent>
  );
}
