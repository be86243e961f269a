import { CREATE_SCHEMA } from './001-createSchema';

/** The statements at index n upgrade `PRAGMA user_version` from n to n + 1. Append only. */
export const MIGRATIONS: string[][] = [CREATE_SCHEMA];
