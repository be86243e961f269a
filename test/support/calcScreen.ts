import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { createFakeServices } from './fakeServices';
import { pressControl, renderApp } from './renderApp';

/** Opens Calc on fake timers, with one stored site. Returns the services. */
export async function openCalc(settings) {
  const services = await createFakeServices();
  jest.useFakeTimers();
  await services.recordStore.createSite({ name: 'Tanaka house', note: '' });
  if (settings) {
    await services.recordStore.updateSettings(settings);
  }
  await renderApp(services);
  await pressControl('Calc');
  return services;
}

export function selectUnit(groupLabel, label) {
  return fireEventAsync.press(within(screen.getByLabelText(groupLabel)).getByLabelText(label));
}

export function listFigures() {
  return screen.queryAllByTestId('calc-figure').map(figure => figure.props.children);
}
