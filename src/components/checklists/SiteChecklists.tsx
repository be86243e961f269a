import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LIST_CONTENT_STYLE } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { useChecklists } from '@/hooks/useChecklists';

import { ChecklistRow } from './ChecklistRow';

/** The body of a site's Checklists tab. */
export function SiteChecklists({ siteId }: { siteId: string }) {
  const navigation = useNavigation();
  const query = useChecklists(siteId);
  const startButton = (
    <Button
      label="Start checklist"
      icon={Plus}
      variant={query.data?.length ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('TemplatePicker', { siteId })}
    />
  );
  return (
    <QueryContent query={query}>
      {checklists => (
        <FlatList
          data={checklists}
          contentContainerStyle={LIST_CONTENT_STYLE}
          renderItem={({ item }) => <ChecklistRow checklist={item} />}
          ListHeaderComponent={checklists.length > 0 ? startButton : null}
          ListEmptyComponent={
            <EmptyState
              icon={ListChecks}
              title="No checklists yet"
              message="Start one from a template, then mark each item OK, NG or NA."
            >
              {startButton}
            </EmptyState>
          }
        />
      )}
    </QueryContent>
  );
}
