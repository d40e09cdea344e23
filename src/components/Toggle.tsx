import { Pressable, View } from 'react-native';

import { Txt } from './Txt';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export const Toggle = ({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps) => (
  <Pressable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    disabled={disabled}
    onPress={() => onChange(!value)}
    className={`min-h-11 flex-row items-center gap-3 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
  >
    <View className="flex-1">
      <Txt>{label}</Txt>
      {hint ? <Txt variant="label">{hint}</Txt> : null}
    </View>
    <View
      className={`h-7 w-12 justify-center rounded-full border px-1 ${value ? 'items-end border-accent bg-action' : 'items-start border-line bg-well'}`}
    >
      <View
        className={`size-5 rounded-full ${value ? 'bg-ink' : 'bg-muted/60'}`}
      />
    </View>
  </Pressable>
);
