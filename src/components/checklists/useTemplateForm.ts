import { useState } from 'react';

import { useOverlayHost } from '@/components/overlay/overlayContext';
import {
  createDraft,
  getDraftFields,
  listDraftItems,
  selectItem,
} from '@/domain/checklists/templateDraft';
import {
  validateTemplateItems,
  validateTemplateName,
} from '@/domain/checklists/templateValidation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useSubmission } from '@/hooks/useSubmission';
import { useCreateTemplate, useDeleteTemplate, useUpdateTemplate } from '@/hooks/useTemplates';
import { InvalidFormError } from '@/types/errors';
import type { ChecklistTemplate } from '@/types/template';

import { useScrollTarget } from './useScrollTarget';

export type TemplateFormState = ReturnType<typeof useTemplateForm>;

/** The state and actions of `TemplateForm`. A null `template` creates a new one. */
export function useTemplateForm(template: ChecklistTemplate | null) {
  const goBack = useGoBack();
  const { confirmAction, showError, showToast } = useOverlayHost();
  const createTemplate = useCreateTemplate();
  const updateTemplate = useUpdateTemplate();
  const deleteTemplate = useDeleteTemplate();

  const storedFields = { name: template?.name ?? '', items: template?.items ?? [] };
  const [draft, setDraft] = useState(() => createDraft(storedFields));
  const [isValidated, setIsValidated] = useState(false);
  const scrollTarget = useScrollTarget(draft.scrollTargetIndex);

  const fields = getDraftFields(draft);
  const nameError = validateTemplateName(fields.name);
  const itemsError = validateTemplateItems(listDraftItems(draft));
  const releaseGuard = useDiscardGuard(JSON.stringify(fields) !== JSON.stringify(storedFields));

  function closeEditor(message: string) {
    releaseGuard();
    showToast({ message });
    goBack();
  }

  const submission = useSubmission(async () => {
    setIsValidated(true);
    if (nameError) {
      setDraft(current => selectItem(current, null));
      scrollTarget.scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
    if (nameError ?? itemsError) {
      throw new InvalidFormError();
    }
    await (template ? updateTemplate({ id: template.id, ...fields }) : createTemplate(fields));
    closeEditor('Template saved');
  });

  async function handleDelete({ id, name }: ChecklistTemplate) {
    const isConfirmed = await confirmAction({
      title: 'Delete this template?',
      message: `“${name}” will be gone for good. Checklists already started from it are kept.`,
      confirmLabel: 'Delete template',
    });
    if (isConfirmed) {
      await deleteTemplate(id).then(() => closeEditor('Template deleted'), showError);
    }
  }

  return {
    draft,
    setDraft,
    nameError: isValidated ? nameError : null,
    itemsError: isValidated || fields.items.length > 0 ? itemsError : null,
    scrollTarget,
    submission,
    handleDelete,
  };
}
