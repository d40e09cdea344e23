import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress(): void };
}

export const EmptyState = ({ icon, title, text, action }: EmptyStateProps) => (
  <View className="items-center gap-2 px-4 py-6">
    <Icon name={icon} size={36} color="muted" />
    <Txt variant="value" className="text-center">
      {title}
    </Txt>
    {text ? (
      <Txt variant="label" className="text-center">
        {text}
      </Txt>
    ) : null}
    {action && <Button kind="primary" className="mt-2" {...action} />}
  </View>
);
