import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './global.css';

export function renderPage(page: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with the id "root"');
  createRoot(container).render(page);
}
