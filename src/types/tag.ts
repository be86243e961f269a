export type Tag = { id: string; label: string };

export interface TagStore {
  /** Most recently used first. */
  listTags(): Promise<Tag[]>;
}
