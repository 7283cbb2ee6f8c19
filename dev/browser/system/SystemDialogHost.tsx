import './systemDialog.css';

import type { ReactNode } from 'react';

import { Glyph } from '../Glyph';
import { useObservableValue } from '../useObservableValue';
import { openSystemDialog } from './systemDialog';

function showModal(element: HTMLDialogElement | null): void {
  element?.showModal();
}

export function SystemDialogHost(): ReactNode {
  const dialog = useObservableValue(openSystemDialog);
  if (!dialog) {
    return null;
  }
  const { title, icon, lines, choices, cancelLabel = 'Cancel', close } = dialog;

  return (
    <dialog
      ref={showModal}
      className="system-dialog"
      aria-label={title}
      onCancel={() => close(null)}
    >
      <Glyph name={icon} />
      <h2>{title}</h2>
      <ul>
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
      {choices.map(choice => (
        <button key={choice} type="button" onClick={() => close(choice)}>
          {choice}
        </button>
      ))}
      <button type="button" onClick={() => close(null)}>
        {cancelLabel}
      </button>
    </dialog>
  );
}
