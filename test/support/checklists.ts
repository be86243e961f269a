export const FRAME_TEMPLATE = {
  name: 'Frame',
  items: ['Sill level', 'Posts plumb', 'Bolts tight'],
};

export function buildItemTexts(itemCount) {
  return Array.from({ length: itemCount }, (_value, index) => `Check ${index + 1}`);
}

/** Stores a site, a template and a checklist started from it. */
export async function createSampleChecklist(recordStore) {
  const siteId = await recordStore.createSite({ name: 'Tanaka house', note: '' });
  const templateId = await recordStore.createTemplate(FRAME_TEMPLATE);
  const checklistId = await recordStore.startChecklist({ siteId, templateId });
  return { siteId, templateId, checklistId };
}
