import { NewTemplateButton } from '@/components/checklists/NewTemplateButton';
import { TemplateList } from '@/components/checklists/TemplateList';
import { Screen } from '@/components/common/Screen';
import type { RouteProps } from '@/navigation/routes';

export function TemplatesScreen({ navigation }: RouteProps<'Templates'>) {
  return (
    <Screen title="Templates" footer={<NewTemplateButton />}>
      <TemplateList
        onSelect={templateId => navigation.navigate('TemplateEditor', { templateId })}
      />
    </Screen>
  );
}
