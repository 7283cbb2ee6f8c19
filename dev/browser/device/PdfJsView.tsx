import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import './pdfJsView.css';

import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import type { PdfViewProps } from '../../../src/device/pdfView';
import { files } from './files';

GlobalWorkerOptions.workerSrc = workerUrl;

async function loadDocument(
  { path, password }: PdfViewProps,
  signal: AbortSignal,
): Promise<PDFDocumentProxy> {
  const data = await files.readFile(path);
  signal.throwIfAborted();
  const loadingTask = getDocument({ data, password, wasmUrl: '/' });
  signal.addEventListener('abort', () => void loadingTask.destroy());
  return loadingTask.promise;
}

function isPasswordError(error: unknown): boolean {
  return error instanceof Error && error.name === 'PasswordException';
}

export function PdfJsView(props: PdfViewProps): ReactNode {
  const { page, scale } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [viewer, setViewer] = useState<PDFViewer | null>(null);

  const openDocument = useEffectEvent((signal: AbortSignal) =>
    loadDocument(props, signal),
  );
  const reportLoad = useEffectEvent(props.onLoad);
  const reportPageChange = useEffectEvent(props.onPageChange);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const controller = new AbortController();
    const eventBus = new EventBus();
    const pdfViewer = new PDFViewer({
      container,
      eventBus,
      removePageBorders: true,
    });
    eventBus.on('pagesinit', () => {
      setViewer(pdfViewer);
      reportLoad(pdfViewer.pagesCount);
    });
    eventBus.on('pagechanging', () =>
      reportPageChange(pdfViewer.currentPageNumber),
    );
    openDocument(controller.signal).then(
      pdfDocument => pdfViewer.setDocument(pdfDocument),
      (error: unknown) => {
        if (!controller.signal.aborted) {
          reportError(isPasswordError(error) ? 'password_required' : 'damaged');
        }
      },
    );
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (!viewer) {
      return;
    }
    // Fires once on `observe`, and again whenever the device rotates.
    const observer = new ResizeObserver(() => {
      viewer.currentScaleValue = 'page-width';
      viewer.currentScale *= scale;
    });
    observer.observe(viewer.container, { box: 'border-box' });
    return () => observer.disconnect();
  }, [scale, viewer]);

  useEffect(() => {
    if (viewer && viewer.currentPageNumber !== page) {
      viewer.scrollPageIntoView({ pageNumber: page });
    }
  }, [page, viewer]);

  return (
    <div
      ref={containerRef}
      className="pdf-container"
      role="document"
      aria-label="PDF"
      tabIndex={0}
    >
      <div className="pdfViewer" />
    </div>
  );
}
