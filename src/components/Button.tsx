import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Txt } from './Txt';

const KINDS = {
  primary: 'bg-action',
  secondary: 'bg-raised',
  danger: 'bg-hazard',
};

interface ButtonProps {
  label: string;
  /** For screen readers, where the label alone is ambiguous. */
  name?: string;
  onPress(): void;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export const Button = ({
  label,
  name,
  onPress,
  icon,
  kind = 'secondary',
  disabled,
  busy,
  className = '',
}: ButtonProps) => {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70 ${KINDS[kind]} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-label="Working" color={palette.ink} />
      ) : (
        icon && <Icon name={icon} size={20} />
      )}
      <Txt variant="value" className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
};
