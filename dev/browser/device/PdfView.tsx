import { lazy, type ReactNode, Suspense } from 'react';

import type { PdfViewProps } from '../../../src/device/pdfView';

// pdf.js is as large as the app, so it loads with the first PDF.
const PdfJsView = lazy(async () => ({
  default: (await import('./PdfJsView')).PdfJsView,
}));

export function PdfView(props: PdfViewProps): ReactNode {
  return (
    <Suspense>
      <PdfJsView key={props.path} {...props} />
    </Suspense>
  );
}
