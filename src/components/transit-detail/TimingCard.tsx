import { useState } from 'react';

import { SECOND_MS } from '@/astro/constants';
import { recordingSpan } from '@/astro/disc/camera';
import type { Shot } from '@/astro/disc/shot';
import { toMs } from '@/astro/time';
import { formatCrossing } from '@/helpers/shot-text';
import { transitClock } from '@/helpers/transit-figures';
import { useFormat } from '@/hooks/useFormat';

import { Card } from '../Card';
import { Figure } from '../Figure';
import { Toggle } from '../Toggle';

interface TimingCardProps {
  shot: Shot;
}

/**
 * The gaps between entry, middle and exit are always known to 0.01 s. The clock times are given that
 * finely only while they are good to a second, or on request.
 */
export const TimingCard = ({ shot }: TimingCardProps) => {
  const format = useFormat();
  const [wantsDigits, setWantsDigits] = useState(false);
  const { ms, uncertainty } = shot;
  const isPrecise = uncertainty.timeS < 1;
  const showsDigits = isPrecise || wantsDigits;
  const contacts = shot.crosses ? shot.contacts : null;
  const recording = recordingSpan(shot);
  const recordingTime =
    uncertainty.grade === 'rough' ? format.time : format.seconds;

  const hundredths = (atMs: number): string =>
    format.pattern(Math.round(atMs / 10) * 10, 'HH:mm:ss.SS');
  const contact = (time: string, side: string): string =>
    showsDigits
      ? hundredths(toMs(time))
      : `${formatCrossing(Math.abs(toMs(time) - ms) / SECOND_MS)} ${side}`;

  return (
    <Card title="Timing">
      {contacts && (
        <Figure label="Entry" value={contact(contacts.entry, 'before')} />
      )}
      <Figure
        label={contacts ? 'Middle' : 'Closest'}
        value={
          showsDigits
            ? hundredths(ms)
            : transitClock(ms, uncertainty.timeS, format)
        }
      />
      {contacts && (
        <Figure label="Exit" value={contact(contacts.exit, 'after')} />
      )}
      {contacts && (
        <Figure label="Duration" value={formatCrossing(shot.durationS)} />
      )}
      <Figure
        label="Record"
        value={`${recordingTime(recording.startMs)} to ${recordingTime(recording.endMs)}`}
      />
      {!isPrecise && (
        <Toggle
          label="Show to 0.01 s"
          hint="Finer than this orbit can tell"
          value={wantsDigits}
          onChange={setWantsDigits}
        />
      )}
    </Card>
  );
};
