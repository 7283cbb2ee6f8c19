import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(elementId: string, content: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`The page has no element with id=${elementId}`);
  }
  createRoot(element).render(content);
}
