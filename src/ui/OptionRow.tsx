import type { ReactNode } from 'react';

import { Icon } from './Icon';
import type { Option } from './option';
import { Row } from './Row';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

interface OptionRowProps extends Omit<Option, 'value'> {
  role: keyof typeof ICONS;
  /** Replaces the icon. */
  leading?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon,
  leading,
  role,
  isChecked,
  onPress,
}: OptionRowProps) {
  return (
    <Row
      role={role}
      aria-checked={isChecked}
      title={label}
      subtitle={description}
      leading={leading ?? (icon ? <Icon name={icon} tone="muted" /> : null)}
      trailing={
        isChecked ? (
          <Icon name={ICONS[role].checked} tone="accent" />
        ) : (
          <Icon name={ICONS[role].unchecked} tone="outline" />
        )
      }
      onPress={onPress}
    />
  );
}
