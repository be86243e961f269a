import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.resolve(__dirname, '../../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}
