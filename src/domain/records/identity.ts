export { v4 as createId } from 'uuid';

/** The current time in the stored format: ISO 8601, UTC. */
export function getCurrentTime(): string {
  return new Date().toISOString();
}
