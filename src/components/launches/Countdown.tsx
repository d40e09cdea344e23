import { SECOND_MS } from '@/astro/constants';
import { Txt } from '@/components/Txt';
import type { Launch } from '@/formats/launches';
import { formatCountdown, formatLaunchTime } from '@/helpers/launches';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

interface CountdownProps {
  launch: Launch;
  large?: boolean;
}

/** A ticking clock over the launch time, or the period alone when no time is known. */
export const Countdown = ({ launch, large }: CountdownProps) => {
  const countdown = formatCountdown(launch, useNow(SECOND_MS));
  const time = formatLaunchTime(launch, useFormat());
  const isClock = countdown?.startsWith('T');
  return (
    <>
      <Txt
        testID="countdown"
        variant={large && isClock ? 'display' : 'title'}
        tone={isClock ? 'accent' : 'ink'}
      >
        {countdown ?? time}
      </Txt>
      <Txt variant="label">{countdown ? time : 'No launch time yet'}</Txt>
    </>
  );
};
