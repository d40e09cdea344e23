import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** One line that scrolls, instead of wrapping. */
  scrolls?: boolean;
}

/** One of several, as a row of chips. */
export const Choice = <Value,>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value>) => {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scrolls ? '' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};
