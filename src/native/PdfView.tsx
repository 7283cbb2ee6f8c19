import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfErrorKind, PdfViewProps } from '../device/pdfView';
import { getFileUrl } from './fileUrls';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;
/** The library's default is light grey, also in dark mode. */
const BACKGROUND_COLOR = 'transparent';

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: BACKGROUND_COLOR },
});

function getErrorKind({ message }: Error): PdfErrorKind {
  return message.startsWith('Password required')
    ? 'password_required'
    : 'damaged';
}

export function PdfView({
  path,
  password,
  page,
  scale,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const pdfRef = useRef<PdfRef>(null);
  const visiblePageRef = useRef(page);

  // Android reloads the document for any changed prop, and iOS then returns to
  // the `page` prop. So that prop changes together with the scale, and only then.
  const [nativeProps, setNativeProps] = useState({ page, scale });
  if (nativeProps.scale !== scale) {
    setNativeProps({ page, scale });
  }

  useEffect(() => {
    if (page !== visiblePageRef.current) {
      pdfRef.current?.setPage(page);
    }
  }, [page]);

  function handlePageChange(visiblePage: number): void {
    visiblePageRef.current = visiblePage;
    onPageChange(visiblePage);
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri: getFileUrl(path) }}
      password={password}
      page={nativeProps.page}
      scale={nativeProps.scale}
      maxScale={MAX_SCALE}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      renderActivityIndicator={() => <View />}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={handlePageChange}
      onError={error => onError(getErrorKind(error))}
      style={styles.document}
    />
  );
}
