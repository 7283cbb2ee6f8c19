import './deviceFrame.css';

import type { ReactNode } from 'react';

import type { DeviceControls } from '../device/deviceControls';
import { Glyph } from '../Glyph';
import { systemSettings } from '../systemSettings';
import { useObservableValue } from '../useObservableValue';

export type DeviceKind = 'phone' | 'tablet';

interface DeviceFrameProps {
  kind: DeviceKind;
  isPoweredOn: boolean;
  onLaunch: (controls: DeviceControls | undefined) => void;
}

export function DeviceFrame({
  kind,
  isPoweredOn,
  onLaunch,
}: DeviceFrameProps): ReactNode {
  const { isOffline } = useObservableValue(systemSettings);

  return (
    <main className="stage">
      <div className={`device ${kind}`}>
        <div className="status-bar" aria-hidden>
          <span>9:41</span>
          <Glyph name={isOffline ? 'airplane' : 'wifi'} />
          <Glyph name="battery" />
        </div>
        {isPoweredOn && (
          <iframe
            src="/app.html"
            title="Siegelpost"
            onLoad={event =>
              onLaunch(event.currentTarget.contentWindow?.deviceControls)
            }
          />
        )}
        <div className="home-bar" />
      </div>
    </main>
  );
}
