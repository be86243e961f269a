export type TemplateFields = { name: string; items: string[] };

export type ChecklistTemplate = TemplateFields & { id: string };

export interface TemplateStore {
  /** Sorted by name. */
  listTemplates(): Promise<ChecklistTemplate[]>;
  getTemplate(id: string): Promise<ChecklistTemplate | null>;
  /** Resolves to the new template's id. */
  createTemplate(fields: TemplateFields): Promise<string>;
  updateTemplate(template: ChecklistTemplate): Promise<void>;
  deleteTemplate(id: string): Promise<void>;
}
