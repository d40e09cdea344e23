import { useState } from 'react';
import { View } from 'react-native';

import { goLive, steerTime } from '@/actions/globe';
import { MINUTE_MS } from '@/astro/constants';
import { PLAYBACK_REACH_MS } from '@/helpers/playback';
import { formatDuration } from '@/helpers/times';
import { useFormat } from '@/hooks/useFormat';

import { Button } from '../Button';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { IconButton } from '../IconButton';
import { Slider } from '../Slider';
import { Txt } from '../Txt';
import { useShownTime } from './useShownTime';

const RATES = [1, 10, 100, 1000];

const describeOffset = (ms: number): string => {
  const rounded = Math.round(Math.abs(ms) / MINUTE_MS) * MINUTE_MS;
  if (rounded === 0) return 'near now';
  return `${formatDuration(rounded)} ${ms > 0 ? 'ahead' : 'ago'}`;
};

interface TimePanelProps {
  onClose(): void;
}

export const TimePanel = ({ onClose }: TimePanelProps) => {
  const { playback, shownMs, nowMs, rate } = useShownTime();
  const [lastRate, setLastRate] = useState(1);
  const format = useFormat();
  const middleMs = playback?.middleMs ?? nowMs;
  const startMs = middleMs - PLAYBACK_REACH_MS;
  const offset = describeOffset(shownMs - nowMs);
  const state = rate > 0 ? `Playing at ${rate}×` : 'Paused';

  const play = (next: number): void => {
    setLastRate(next);
    const isAtEnd = shownMs >= middleMs + PLAYBACK_REACH_MS;
    steerTime(isAtEnd ? { rate: next, shownMs: middleMs } : { rate: next });
  };

  return (
    <Card floating testID="time-panel" className="!gap-0 !py-2 !pr-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Txt variant="value" testID="shown-time">
            {format.day(shownMs)}, {format.seconds(shownMs)}
          </Txt>
          <Txt variant="caption" tone={playback ? 'warning' : 'accent'}>
            {playback ? `${state} · ${offset}` : 'Live'}
          </Txt>
        </View>
        {playback ? (
          <Button
            kind="primary"
            label="Live"
            name="Return to live"
            className="!min-h-11"
            onPress={goLive}
          />
        ) : (
          <IconButton
            icon="close"
            label="Close time controls"
            onPress={onClose}
          />
        )}
      </View>
      <View className="flex-row items-center">
        <View className="-ml-3">
          <IconButton
            icon="chevron-left"
            label="One minute back"
            onPress={() => steerTime({ shownMs: shownMs - MINUTE_MS, rate: 0 })}
          />
        </View>
        <View className="flex-1">
          <Slider
            label="Time"
            valueText={`${format.dayTime(shownMs)}, ${offset}`}
            value={Math.round((shownMs - startMs) / MINUTE_MS)}
            min={0}
            max={(2 * PLAYBACK_REACH_MS) / MINUTE_MS}
            step={1}
            onChange={(minutes) =>
              steerTime({
                middleMs,
                shownMs: startMs + minutes * MINUTE_MS,
                rate: 0,
              })
            }
          />
        </View>
        <IconButton
          icon="chevron-right"
          label="One minute on"
          onPress={() => steerTime({ shownMs: shownMs + MINUTE_MS, rate: 0 })}
        />
      </View>
      <View className="flex-row items-center">
        <View className="-ml-3">
          <IconButton
            icon={rate > 0 ? 'pause' : 'play'}
            label={rate > 0 ? 'Pause' : 'Play'}
            onPress={() => (rate > 0 ? steerTime({ rate: 0 }) : play(lastRate))}
          />
        </View>
        <View className="flex-1">
          <Choice
            scrolls
            label="Playback speed"
            options={RATES.map((value) => ({ value, label: `${value}×` }))}
            value={playback ? rate : 0}
            onChange={play}
          />
        </View>
      </View>
    </Card>
  );
};
