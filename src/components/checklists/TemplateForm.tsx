import Trash from 'lucide-react-native/icons/trash';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { MAX_LENGTH, MAX_TEMPLATE_ITEM_COUNT } from '@/constants/limits';
import { selectItem } from '@/domain/checklists/templateDraft';
import { spacing } from '@/theme';
import type { ChecklistTemplate } from '@/types/template';

import { DraftItemRow } from './DraftItemRow';
import { TemplateFormFooter } from './TemplateFormFooter';
import { useTemplateForm } from './useTemplateForm';

const EMPTY_HINT = 'Type an item below and press return, or paste a list with one item a line.';

export function TemplateForm({ template }: { template: ChecklistTemplate | null }) {
  const form = useTemplateForm(template);
  const { draft, setDraft } = form;
  const { scrollViewRef, scrollViewProps, contentRef, targetRef } = form.scrollTarget;
  const handleSelect = useLatestCallback((index: number | null) =>
    setDraft(current => selectItem(current, index)),
  );

  return (
    <Screen
      title={template ? 'Edit template' : 'New template'}
      actions={
        template && <Chip label="Delete" icon={Trash} onPress={() => form.handleDelete(template)} />
      }
      footer={<TemplateFormFooter form={form} />}
    >
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <TextField
            label="Template name"
            placeholder="e.g. Frame inspection"
            value={draft.name}
            error={form.nameError}
            characterLimit={MAX_LENGTH.templateName}
            onFocus={() => handleSelect(null)}
            onChangeText={name => setDraft(current => ({ ...current, name }))}
          />
          <Field label="Items" annotation={`${draft.items.length} of ${MAX_TEMPLATE_ITEM_COUNT}`}>
            <Notice tone="info" message={draft.items.length === 0 ? EMPTY_HINT : null} />
            {draft.items.map((text, index) => (
              <View
                key={index}
                ref={index === draft.scrollTargetIndex ? targetRef : null}
                collapsable={false}
              >
                <DraftItemRow
                  index={index}
                  text={text}
                  isSelected={index === draft.selectedIndex}
                  onSelect={handleSelect}
                />
              </View>
            ))}
          </Field>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
