import type { NumberSetting } from '@/stores/settings.store';
import {
  NUMBER_SETTINGS,
  settingConflict,
  useSettingsStore,
} from '@/stores/settings.store';

import { NumberField } from '../NumberField';

interface SettingFieldProps {
  setting: NumberSetting;
  label: string;
  hint?: string;
}

export const SettingField = ({ setting, label, hint }: SettingFieldProps) => {
  const value = useSettingsStore((settings) => settings[setting]);
  const { min, max } = NUMBER_SETTINGS[setting];
  return (
    <NumberField
      label={label}
      hint={hint}
      value={value}
      min={min}
      max={max}
      check={(typed) =>
        settingConflict({ ...useSettingsStore.getState(), [setting]: typed })
      }
      onChange={(typed) => useSettingsStore.setState({ [setting]: typed })}
    />
  );
};
