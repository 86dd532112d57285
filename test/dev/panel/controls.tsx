import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  status?: string;
  children: ReactNode;
}

export function Section({ title, status, children }: SectionProps) {
  return (
    <section className="panel-section" aria-label={title}>
      <header>
        <h2>{title}</h2>
        <span className="panel-hint">{status}</span>
      </header>
      {children}
    </section>
  );
}

interface ButtonProps {
  onClick: () => unknown;
  isDisabled?: boolean;
  children: ReactNode;
}

export function Button({ onClick, isDisabled, children }: ButtonProps) {
  return (
    <button className="dev-button" disabled={isDisabled} onClick={() => onClick()}>
      {children}
    </button>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <label className="panel-checkbox">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
