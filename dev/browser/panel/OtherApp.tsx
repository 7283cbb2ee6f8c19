import type { ReactNode } from 'react';

import { chooseFiles } from '../chooseFiles';
import type { DeviceControls } from '../device/deviceControls';
import { downloadFile } from '../downloadFile';
import { useObservableValue } from '../useObservableValue';
import { ActionRow } from './rows';

interface OtherAppProps {
  controls: DeviceControls;
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest', behavior: 'smooth' });
}

/** Plays the app at the other end of "Open in…". */
export function OtherApp({ controls }: OtherAppProps): ReactNode {
  const receivedFiles = useObservableValue(controls.otherAppFiles);

  const shareChosenFiles = async (): Promise<void> => {
    const files = await chooseFiles();
    if (files.length > 0) {
      await controls.shareFilesWithApp(files);
    }
  };

  return (
    <>
      {receivedFiles.length === 0 && (
        <p className="row">
          <small>Files from “Open in…” arrive here.</small>
        </p>
      )}
      {receivedFiles.map((file, index) => (
        <div
          key={index}
          ref={scrollIntoView}
          className="row"
          role="group"
          aria-label={file.name}
        >
          <span>
            {file.name}
            <small>
              {file.type}, {file.size.toLocaleString('en')} bytes
            </small>
            <button className="link" onClick={() => downloadFile(file)}>
              Download
            </button>
            <button
              className="link"
              onClick={() => void controls.shareFilesWithApp([file])}
            >
              Share back
            </button>
          </span>
        </div>
      ))}
      <ActionRow
        icon="share-variant-outline"
        label="Share a file with Siegelpost"
        onPress={shareChosenFiles}
      />
    </>
  );
}
