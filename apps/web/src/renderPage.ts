import iconUrl from '@quintet/mobile/assets/icon.svg';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './global.css';

export function renderPage(page: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with the id "root"');
  // Vite's dev server resolves an import from another workspace, but not a link in index.html.
  document.querySelector('link[rel="icon"]')?.setAttribute('href', iconUrl);
  createRoot(container).render(page);
}
