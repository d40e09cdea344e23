import { View } from 'react-native';

import { byBrightness } from '@/astro/pass-list';
import type { PassesOfNight } from '@/hooks/useTonightsPasses';

import { Card } from '../Card';
import { PassList } from '../pass/PassList';
import { ProgressBar } from '../ProgressBar';

interface BestPassProps {
  passes: PassesOfNight;
}

/** Puts one pass within reach without scrolling: the next station or favourite, or else the brightest. */
export const BestPass = ({ passes }: BestPassProps) => {
  const { featured, others, done, progress, nowMs } = passes;
  const [next] = featured;
  const best = next ?? (done ? [...others].sort(byBrightness)[0] : undefined);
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
