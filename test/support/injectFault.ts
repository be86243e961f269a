const FAILING_COMMAND = { sql: 'SELECT injected_fault()' };

/**
 * Fails the storage step at `stepIndex`. A step is a file store call, a query, a statement of a
 * batch, or a commit. With `isCrash`, no later step has any effect either.
 * Returns the live counts of steps and of completed commits.
 */
export function injectFault(
  { database, fileStore },
  { stepIndex = Infinity, isCrash = false } = {},
) {
  const counts = { stepCount: 0, commitCount: 0 };

  function shouldFailNextStep() {
    const index = counts.stepCount;
    counts.stepCount += 1;
    return isCrash ? index >= stepIndex : index === stepIndex;
  }

  function interceptMethod(target, methodName, onCrash) {
    const method = target[methodName];
    target[methodName] = async (...args) => {
      if (isCrash && counts.stepCount === stepIndex) {
        onCrash?.(...args);
      }
      if (shouldFailNextStep()) {
        throw new Error(`injected fault in ${methodName}`);
      }
      return method(...args);
    };
  }

  // The native file store writes a staging file and then renames it.
  const writeStagingFile = path => fileStore.files.set(`${path}.partial`, Buffer.from('truncated'));
  interceptMethod(fileStore, 'writeFile', writeStagingFile);
  interceptMethod(fileStore, 'importFile', (_uri, path) => writeStagingFile(path));
  interceptMethod(fileStore, 'deleteFile');
  interceptMethod(fileStore, 'listFiles');
  interceptMethod(database, 'executeQuery');

  const { executeBatch } = database;
  database.executeBatch = async commands => {
    const failedIndex = [...commands, 'COMMIT'].findIndex(shouldFailNextStep);
    await executeBatch(
      failedIndex === -1 ? commands : [...commands.slice(0, failedIndex), FAILING_COMMAND],
    );
    counts.commitCount += 1;
  };

  return counts;
}
