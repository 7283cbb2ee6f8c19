import './deviceFrame.css';

import { type ReactNode, useCallback, useState } from 'react';

import type { DeviceControls } from '../device/deviceControls';
import { Glyph } from '../Glyph';
import { systemSettings } from '../systemSettings';
import { useObservableValue } from '../useObservableValue';

const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1194, height: 834 },
};

/** The bezel and a margin, on both sides together. */
const FRAME_SPACE = 56;

export type DeviceKind = keyof typeof SCREEN_SIZES;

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
  const [scale, setScale] = useState(1);
  const { width, height } = SCREEN_SIZES[kind];

  const fitIntoStage = useCallback(
    (stage: HTMLElement) => {
      const observer = new ResizeObserver(() =>
        setScale(
          Math.min(
            1,
            stage.clientWidth / (width + FRAME_SPACE),
            stage.clientHeight / (height + FRAME_SPACE),
          ),
        ),
      );
      observer.observe(stage);
      return () => observer.disconnect();
    },
    [width, height],
  );

  return (
    <main ref={fitIntoStage} className="stage">
      <div className={`device ${kind}`} style={{ width, height, scale }}>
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
