export type Tag = { id: string; label: string };

export type TagUsage = Tag & { measurementCount: number };

export interface TagStore {
  /** Most recently used first. */
  listTags(): Promise<Tag[]>;
  /** Sorted by label. */
  listTagUsage(): Promise<TagUsage[]>;
  /** Deletes the tag and its links. The measurements remain. */
  deleteTag(id: string): Promise<void>;
}
