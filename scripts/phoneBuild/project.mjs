import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const requireFromProject = createRequire(path.join(PROJECT_DIRECTORY, 'package.json'));

/** Returns the standard output. A failure throws an error that contains both output streams. */
export function runCommand(executablePath, args) {
  const { error, status, stdout, stderr } = spawnSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    const command = [executablePath, ...args].join(' ');
    throw error ?? new Error(`${command} exited with status ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNativeScript(scriptPath, args) {
  return runCommand(process.execPath, [`node_modules/react-native/${scriptPath}`, ...args]);
}
