import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/touch';

import { createSampleChecklist } from './checklists';
import { createFakeServices } from './fakeServices';
import { advanceTime } from './measureScreen';
import { pressControl, renderApp } from './renderApp';

/** Presses each control in turn, with more than the double-tap interval after each. */
export async function pressSeparately(...labels) {
  for (const label of labels) {
    await pressControl(label);
    // A separate step renders the query results, which can start further queries.
    await advanceTime(1);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
}

/** Presses every control before any write has resolved. */
export async function pressTogether(...labels) {
  const controls = labels.map(label => screen.getByLabelText(label));
  await act(async () => controls.forEach(control => fireEvent.press(control)));
  await advanceTime(1);
}

/** Renders the app on fake timers, with one site, one template and one checklist. */
export async function renderSampleApp() {
  const services = await createFakeServices();
  const ids = await createSampleChecklist(services.recordStore);
  jest.useFakeTimers();
  await renderApp(services);
  return { ...services, ...ids };
}

export function openChecklistsTab() {
  return pressSeparately('Sites', /^Tanaka house,/, /^Checklists/);
}
