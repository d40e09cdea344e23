import NativeSlider from '@react-native-community/slider';
import { Platform } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

interface SliderProps {
  label: string;
  /** The value in words, for screen readers. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export const Slider = ({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: SliderProps) => {
  const palette = usePalette();
  // On a phone only View and its kin translate aria props, and their numbers must be whole.
  const spoken =
    Platform.OS === 'web'
      ? {
          'aria-label': label,
          'aria-valuemin': min,
          'aria-valuemax': max,
          'aria-valuenow': value,
          'aria-valuetext': valueText,
        }
      : { accessibilityLabel: label, accessibilityValue: { text: valueText } };
  return (
    <NativeSlider
      {...spoken}
      style={{ height: 44 }}
      tapToSeek
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.line}
      thumbTintColor={palette.ink}
      onValueChange={onChange}
    />
  );
};
