import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export const ProgressBar = ({ label, progress }: ProgressBarProps) => {
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
};
