import { act, fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';

/** Renders the whole app with React Native's own components, and waits for start-up. */
export async function renderApp(services) {
  await renderAsync(<App services={services} />);
  await screen.findByLabelText('Sites');
}

export async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  // The handler's promise is not awaited, because it may be waiting for a dialog's answer.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
