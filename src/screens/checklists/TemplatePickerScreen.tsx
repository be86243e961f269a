import { NewTemplateButton } from '@/components/checklists/NewTemplateButton';
import { TemplateList } from '@/components/checklists/TemplateList';
import { Screen } from '@/components/common/Screen';
import { useStartChecklist } from '@/hooks/useChecklists';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { RouteProps } from '@/navigation/routes';

export function TemplatePickerScreen({ navigation, route }: RouteProps<'TemplatePicker'>) {
  const { siteId } = route.params;
  const startChecklist = useStartChecklist();
  const { runAction } = useExclusiveAction<'start'>();

  function handleSelect(templateId: string) {
    runAction('start', async () => {
      const checklistId = await startChecklist({ siteId, templateId });
      navigation.replace('ChecklistRun', { checklistId });
    });
  }

  return (
    <Screen title="Choose a template" footer={<NewTemplateButton />}>
      <TemplateList onSelect={handleSelect} />
    </Screen>
  );
}
