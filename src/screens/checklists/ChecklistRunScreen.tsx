import { ChecklistRun } from '@/components/checklists/ChecklistRun';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useChecklist } from '@/hooks/useChecklists';
import type { RouteProps } from '@/navigation/routes';

export function ChecklistRunScreen({ route }: RouteProps<'ChecklistRun'>) {
  const query = useChecklist(route.params.checklistId);
  if (query.data) {
    return <ChecklistRun checklist={query.data} />;
  }
  return (
    <Screen title="Checklist">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
