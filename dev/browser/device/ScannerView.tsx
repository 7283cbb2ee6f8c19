import './scannerView.css';

import { type ReactNode, useEffect } from 'react';

import type { ScannerViewProps } from '../../../src/device/camera';
import type { TransferCodeRequest } from '../../controlProtocol';
import { requestTransferCode } from '../controlClient';
import { Glyph } from '../Glyph';
import { useObservableValue } from '../useObservableValue';
import { useTestLogins } from '../useTestLogins';
import { codeInView } from './codeInView';

interface CodeButtonProps {
  title: string;
  detail: string;
  request: TransferCodeRequest;
}

function CodeButton({ title, detail, request }: CodeButtonProps): ReactNode {
  const showCode = (): void =>
    void requestTransferCode(request).then(codeInView.set);

  return (
    <button type="button" className="scanner-code" onClick={showCode}>
      <Glyph name="qrcode" />
      <span>
        <strong>{title}</strong> <small>{detail}</small>
      </span>
    </button>
  );
}

/** In place of a camera picture: fresh codes of the test mailboxes to tap. */
export function ScannerView({
  isActive,
  onCodeScanned,
}: ScannerViewProps): ReactNode {
  const logins = useTestLogins();
  const codeText = useObservableValue(codeInView);

  useEffect(() => {
    if (isActive && codeText !== null) {
      codeInView.set(null);
      onCodeScanned(codeText);
    }
  }, [codeText, isActive, onCodeScanned]);

  return (
    <div className="scanner" role="group" aria-label="Test codes">
      {logins.map(({ safeId, name, certificatePin }) => (
        <CodeButton
          key={safeId}
          title={name}
          detail={`Certificate PIN: ${certificatePin}`}
          request={{ safeId, isExpired: false }}
        />
      ))}
      {logins[0] && (
        <CodeButton
          title="Expired code"
          detail="Older than ten minutes"
          request={{ safeId: logins[0].safeId, isExpired: true }}
        />
      )}
    </div>
  );
}
