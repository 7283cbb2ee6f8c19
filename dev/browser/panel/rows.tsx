import './rows.css';

import { type ReactNode, useState } from 'react';

import { Glyph, type GlyphName } from '../Glyph';

interface RowProps {
  icon: GlyphName;
  label: string;
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  icon,
  label,
  isOn,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <label className="row">
      <Glyph name={icon} />
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ChoiceRowProps<Value extends string> extends RowProps {
  value: Value;
  labelByValue: Record<Value, string>;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChoiceRow<Value extends string>({
  icon,
  label,
  value,
  labelByValue,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <div className="row" role="group" aria-label={label}>
      <Glyph name={icon} />
      <span>{label}</span>
      <div className="choices">
        {(Object.keys(labelByValue) as Value[]).map(choice => (
          <button
            key={choice}
            aria-pressed={choice === value}
            onClick={() => onChange(choice)}
          >
            {labelByValue[choice]}
          </button>
        ))}
      </div>
    </div>
  );
}

interface ActionRowProps extends RowProps {
  successText?: string;
  onPress: () => void | Promise<void>;
}

export function ActionRow({
  icon,
  label,
  successText = '',
  onPress,
}: ActionRowProps): ReactNode {
  const [statusText, setStatusText] = useState('');

  const runAction = async (): Promise<void> => {
    setStatusText('Working…');
    try {
      await onPress();
      setStatusText(successText);
    } catch (error) {
      console.error(error);
      setStatusText('Failed. Is npm run dev still running?');
    }
  };

  return (
    <button className="row" onClick={() => void runAction()}>
      <Glyph name={icon} />
      <span>
        {label} <small role="status">{statusText}</small>
      </span>
    </button>
  );
}
