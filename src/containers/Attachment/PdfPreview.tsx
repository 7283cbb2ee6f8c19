import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { PdfErrorKind } from '../../device/pdfView';
import { useServices } from '../../hooks/useServices';
import { PageCounter } from './PageCounter';
import { PasswordForm } from './PasswordForm';
import { ZoomButtons } from './ZoomButtons';

const MAX_SCALE = 4;

interface PdfPreviewProps {
  path: string;
  /** The page in view; the document opens there. */
  page: number;
  onPageChange: (page: number) => void;
  onShown: () => void;
  onUnreadable: () => void;
}

export function PdfPreview({
  path,
  page,
  onPageChange,
  onShown,
  onUnreadable,
}: PdfPreviewProps): ReactNode {
  const { PdfView } = useServices();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [scale, setScale] = useState(1);
  const [password, setPassword] = useState<string>();
  const [needsPassword, setNeedsPassword] = useState(false);

  const handleLoad = (loadedPageCount: number): void => {
    setPageCount(loadedPageCount);
    onShown();
  };

  const handleError = (kind: PdfErrorKind): void =>
    kind === 'password_required' ? setNeedsPassword(true) : onUnreadable();

  const handlePassword = (enteredPassword: string): void => {
    setPassword(enteredPassword);
    setNeedsPassword(false);
  };

  if (needsPassword) {
    return (
      <PasswordForm
        wasRejected={password !== undefined}
        onSubmit={handlePassword}
      />
    );
  }
  return (
    <View className="flex-1 bg-inset px-2 pt-2">
      <View className="w-full max-w-[900px] flex-1 self-center">
        <PdfView
          path={path}
          password={password}
          page={page}
          scale={scale}
          onLoad={handleLoad}
          onPageChange={onPageChange}
          onError={handleError}
        />
      </View>
      {pageCount !== null && (
        <>
          <PageCounter
            page={page}
            pageCount={pageCount}
            onJump={onPageChange}
          />
          <ZoomButtons
            onZoom={factor => setScale(clamp(scale * factor, 1, MAX_SCALE))}
          />
        </>
      )}
    </View>
  );
}
