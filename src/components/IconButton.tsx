import { Pressable } from 'react-native';

import type { IconName } from './Icon';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** A round button over a canvas. */
  floating?: boolean;
  active?: boolean;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  floating,
  active,
  disabled,
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={`items-center justify-center rounded-full active:opacity-60 ${
      floating
        ? `size-12 border ${active ? 'border-accent bg-action' : 'border-line bg-card/90'}`
        : 'size-11'
    } ${disabled ? 'opacity-30' : ''}`}
  >
    <Icon
      name={icon}
      size={24}
      color={active && !floating ? 'accent' : 'ink'}
    />
  </Pressable>
);
