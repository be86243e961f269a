import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { installDevControls } from './devControls';
import { ControlPanel } from './panel/ControlPanel';
import { installRendererShims } from './rendererShims';
import { createPreviewServices } from './services/createPreviewServices';

function renderInto(elementId: string, content: ReactNode): void {
  const container = document.getElementById(elementId);
  if (!container) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(container).render(content);
}

export async function startPreview(): Promise<void> {
  installRendererShims();
  const services = await createPreviewServices();
  installDevControls(services);
  renderInto('phone', <App services={services} />);
  renderInto('panel', <ControlPanel />);
}
