import { TemplateForm } from '@/components/checklists/TemplateForm';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useTemplate } from '@/hooks/useTemplates';
import type { RouteProps } from '@/navigation/routes';

function StoredTemplateEditor({ templateId }: { templateId: string }) {
  const query = useTemplate(templateId);
  if (query.data) {
    return <TemplateForm template={query.data} />;
  }
  return (
    <Screen title="Edit template">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

export function TemplateEditorScreen({ route }: RouteProps<'TemplateEditor'>) {
  const templateId = route.params?.templateId;
  return templateId ? (
    <StoredTemplateEditor templateId={templateId} />
  ) : (
    <TemplateForm template={null} />
  );
}
