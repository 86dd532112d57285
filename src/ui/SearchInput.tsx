import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchInputProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  return (
    <TextInput
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" tone="muted" size={20} />}
      trailing={
        value ? (
          <IconButton icon="close" label="Clear search" tone="muted" onPress={() => onChange('')} />
        ) : null
      }
    />
  );
}
