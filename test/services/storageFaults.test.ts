import { prepareStorage } from '@/services/prepareStorage';

import { injectFault } from '../support/injectFault';
import { readTables } from '../support/populatedSite';
import { loadSnapshot, startFromSnapshot, takeSnapshot } from '../support/storageSnapshot';
import { createTargetRecords, WRITE_OPERATIONS } from '../support/writeOperations';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

let records;
let initialSnapshot;
let initialState;

/**
 * Restarts, asserts that every referenced file exists, and lists every row and file.
 * New ids are masked, so that two runs of one operation compare equal.
 */
async function readStateAfterRestart(services) {
  const { database, recordStore, fileStore } = await startFromSnapshot(takeSnapshot(services));
  expect([...fileStore.files.keys()]).toEqual(
    expect.arrayContaining(await recordStore.listReferencedPaths()),
  );
  const rows = Object.entries(await readTables(database)).flatMap(([table, tableRows]) =>
    tableRows.map(row => `${table} ${JSON.stringify(row)}`),
  );
  const files = [...fileStore.files].map(([path, bytes]) => `${path} ${bytes.toString('base64')}`);
  const maskNewId = id => (initialSnapshot.databaseBytes.includes(id) ? id : 'new-id');
  return [...rows, ...files].map(line => line.replace(UUID_PATTERN, maskNewId)).sort();
}

/** `stepIndex` is compared only so that a failure names the step. */
async function expectStateAfterRestart(services, state, stepIndex) {
  expect({ stepIndex, state: await readStateAfterRestart(services) }).toEqual({ stepIndex, state });
}

/** Runs the operation without a fault, to count its steps and to record its result. */
async function traceOperation(services, runOperation) {
  const counts = injectFault(services);
  await runOperation(services, records);
  return {
    commitCount: counts.commitCount,
    stepIndexes: [...Array(counts.stepCount).keys()],
    finalState: await readStateAfterRestart(services),
  };
}

beforeAll(async () => {
  const services = await startFromSnapshot({});
  jest.useFakeTimers({ now: new Date('2027-01-07T00:00:00Z') });
  records = await createTargetRecords(services);
  initialSnapshot = takeSnapshot(services);
  initialState = await readStateAfterRestart(services);
  jest.setSystemTime(new Date('2027-01-08T00:00:00Z'));
});

afterAll(() => jest.useRealTimers());

describe.each(WRITE_OPERATIONS)('%s', (_name, runOperation) => {
  let trace;

  beforeAll(async () => {
    trace = await traceOperation(await startFromSnapshot(initialSnapshot), runOperation);
  });

  test('changes the stored state in one transaction', () => {
    expect(trace.finalState).not.toEqual(initialState);
    expect(trace.commitCount).toBe(1);
  });

  test('after an error at any step, completes or rejects without a change and can be retried', async () => {
    for (const stepIndex of trace.stepIndexes) {
      const services = await startFromSnapshot(initialSnapshot);
      injectFault(services, { stepIndex });

      const [{ status }] = await Promise.allSettled([runOperation(services, records)]);

      if (status === 'rejected') {
        await expectStateAfterRestart(services, initialState, stepIndex);
        await runOperation(services, records);
      }
      await expectStateAfterRestart(services, trace.finalState, stepIndex);
    }
  });

  test('after a crash at any step, is complete or is absent and can be repeated', async () => {
    for (const stepIndex of trace.stepIndexes) {
      let services = await startFromSnapshot(initialSnapshot);
      const counts = injectFault(services, { stepIndex, isCrash: true });

      await Promise.allSettled([runOperation(services, records)]);

      if (counts.commitCount === 0) {
        await expectStateAfterRestart(services, initialState, stepIndex);
        services = await startFromSnapshot(takeSnapshot(services));
        await runOperation(services, records);
      }
      await expectStateAfterRestart(services, trace.finalState, stepIndex);
    }
  });

  test('is complete when its commit takes effect but reports an error', async () => {
    const services = await startFromSnapshot(initialSnapshot);
    const { executeBatch } = services.database;
    jest.spyOn(services.database, 'executeBatch').mockImplementationOnce(async commands => {
      await executeBatch(commands);
      throw new Error('disk I/O error');
    });

    await expect(runOperation(services, records)).rejects.toThrow('disk I/O error');

    await expectStateAfterRestart(services, trace.finalState);
  });
});

describe.each([
  ['an error', false],
  ['a crash', true],
])('prepareStorage with %s at any step', (_description, isCrash) => {
  async function forEachFailedStart(snapshot, checkServices) {
    const { stepIndexes } = await traceOperation(await loadSnapshot(snapshot), prepareStorage);
    for (const stepIndex of stepIndexes) {
      const services = await loadSnapshot(snapshot);
      injectFault(services, { stepIndex, isCrash });
      await Promise.allSettled([prepareStorage(services)]);
      await checkServices(services, stepIndex);
    }
  }

  test('keeps every record, and the next start completes the clean-up', async () => {
    const files = new Map(initialSnapshot.files).set('photos/unreferenced.png', Buffer.from('a'));

    await forEachFailedStart({ ...initialSnapshot, files }, (services, stepIndex) =>
      expectStateAfterRestart(services, initialState, stepIndex),
    );
  });

  test('still creates a missing database, and keeps the files of the lost one', async () => {
    await forEachFailedStart({ files: initialSnapshot.files }, async failedServices => {
      const services = await startFromSnapshot(takeSnapshot(failedServices));
      await services.recordStore.createSite({ name: '山田邸', note: '' });

      const { fileStore } = await startFromSnapshot(takeSnapshot(services));

      expect(fileStore.files).toEqual(initialSnapshot.files);
    });
  });
});
