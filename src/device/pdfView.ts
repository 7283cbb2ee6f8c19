export type PdfErrorKind = 'password_required' | 'damaged';

/** The view fills its parent, scrolls vertically and zooms by pinching. */
export interface PdfViewProps {
  /** File system path of an unencrypted PDF. */
  path: string;
  /** Read on mount only: remount the view to try another password. */
  password?: string;
  /** One-based. The view scrolls to this page unless it is the one in view. */
  page: number;
  /** 1 fits the page's width. The view zooms whenever the value changes. */
  scale: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (page: number) => void;
  onError: (kind: PdfErrorKind) => void;
}
