export type ChecklistItemState = 'unset' | 'OK' | 'NG' | 'NA';

export type ChecklistItem = {
  id: string;
  /** The zero-based index in the checklist. */
  order: number;
  text: string;
  state: ChecklistItemState;
  note: string;
  photoId: string | null;
};

/** A copy of a template's name and items, independent of later changes to the template. */
export type Checklist = {
  id: string;
  siteId: string;
  /** Null once the template is deleted. */
  templateId: string | null;
  name: string;
  createdAt: string;
  /** Sorted by `order`. */
  items: ChecklistItem[];
};

/** An omitted field keeps its stored value. */
export type ChecklistItemChange = { id: string } & Partial<
  Pick<ChecklistItem, 'state' | 'note' | 'photoId'>
>;

/** Every write also updates the site's last activity. */
export interface ChecklistStore {
  /** Newest first, each with its items. */
  listChecklists(siteId: string): Promise<Checklist[]>;
  getChecklist(id: string): Promise<Checklist | null>;
  /** Resolves to the new checklist's id. */
  startChecklist(source: { siteId: string; templateId: string }): Promise<string>;
  updateChecklistItem(change: ChecklistItemChange): Promise<void>;
  deleteChecklist(id: string): Promise<void>;
}
