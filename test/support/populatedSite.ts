import { buildAngleResult, buildNewMeasurement, buildPhotoChange } from './records';

/**
 * Stores a site with its files: measurement #1 with a tag, a memo and a voice memo, measurement #2
 * linked to a photo, and a checklist whose item links to that photo.
 */
export async function createPopulatedSite({ recordStore, fileStore }, name) {
  const siteId = await recordStore.createSite({ name, note: 'Key with the foreman' });
  const audioPath = `audio/${siteId}.m4a`;
  const measurement = await recordStore.createMeasurement(
    buildNewMeasurement(siteId, { tagLabels: ['roof'], memo: 'ridge', audioPath }),
  );

  const photoChange = buildPhotoChange(siteId, { id: `photo-${siteId}` });
  const { photo } = photoChange;
  await recordStore.savePhoto({
    ...photoChange,
    plumbResult: buildAngleResult({ valueDeg: 23, judgment: 'NG' }),
  });

  const templateId = await recordStore.createTemplate({
    name: `${name} handover`,
    items: ['Doors'],
  });
  const checklistId = await recordStore.startChecklist({ siteId, templateId });
  const { items } = await recordStore.getChecklist(checklistId);
  await recordStore.updateChecklistItem({ id: items[0].id, state: 'OK', photoId: photo.id });

  const photoPaths = [photo.originalPath, photo.renderedPath, photo.thumbnailPath];
  for (const path of [audioPath, ...photoPaths]) {
    await fileStore.writeFile(path, 'AAAA');
  }
  return { siteId, measurement, photo, photoPaths, checklistId };
}

/** Maps the name of every table to its rows. */
export async function readTables(database) {
  const tables = {};
  for (const { name } of await database.executeQuery({
    sql: "SELECT name FROM sqlite_schema WHERE type = 'table'",
  })) {
    tables[name] = await database.executeQuery({ sql: `SELECT * FROM ${name}` });
  }
  return tables;
}
