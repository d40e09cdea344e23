import { View } from 'react-native';

import { byBrightness } from '@/astro/pass-list';
import type { PassesOfNight } from '@/hooks/useTonightsPasses';

import { Card } from '../Card';
import { PassList } from '../pass/PassList';
import { ProgressBar } from '../ProgressBar';

interface BestPassProps {
  passes: PassesOfNight;
}

/** Puts one pass within reach without scrolling: the brightest of a station or favourite, or else of all. */
export const BestPass = ({ passes }: BestPassProps) => {
  const { featured, others, done, progress, nowMs } = passes;
  const choices = featured.length > 0 || !done ? featured : others;
  const [best] = [...choices].sort(byBrightness);
  if (done && !best) return null;
  return (
    <Card title="Best pass to catch" testID="best-pass">
      <View className="-my-2 min-h-[60px] justify-center">
        {best ? (
          <PassList entries={[best]} nowMs={nowMs} />
        ) : (
          <ProgressBar
            label="Searching for the best pass"
            progress={progress}
          />
        )}
      </View>
    </Card>
  );
};
