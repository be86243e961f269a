export type SiteFields = { name: string; note: string };

export type RecordCounts = { measurementCount: number; photoCount: number; checklistCount: number };

/** Every stored time is an ISO 8601 string in UTC. */
export type Site = SiteFields &
  RecordCounts & {
    id: string;
    createdAt: string;
    /** The time of the last change to the site or to one of its records. */
    updatedAt: string;
  };

/** The destination of a record. A new site is created in the record's transaction. */
export type SiteChoice = { type: 'existing'; id: string } | { type: 'new'; name: string };

export interface SiteStore {
  /** Most recently active first. */
  listSites(): Promise<Site[]>;
  getSite(id: string): Promise<Site | null>;
  /** Resolves to the new site's id. */
  createSite(fields: SiteFields): Promise<string>;
  updateSite(site: SiteFields & { id: string }): Promise<void>;
  /** The paths of the site's photo and audio files. */
  listSiteFilePaths(id: string): Promise<string[]>;
  /** Deletes the site's rows, but not its files. */
  deleteSite(id: string): Promise<void>;
}
