import type { ReactNode } from 'react';

import { useTestLogins } from '../useTestLogins';

export function LoginList(): ReactNode {
  const logins = useTestLogins();
  return (
    <>
      <p className="hint">
        Tap <b>Add mailbox</b>, tap a code, and enter its certificate PIN. Then
        choose any six digits.
      </p>
      {logins.map(({ safeId, name, description, certificatePin }) => (
        <div key={safeId} className="row">
          <span>
            {name} <small>{description}</small>
          </span>
          <code>{certificatePin}</code>
        </div>
      ))}
    </>
  );
}
