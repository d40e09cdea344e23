import { useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  cloudsByHand,
  freshCloudPicture,
  getCloudCover,
} from '@/actions/clouds';
import { MINUTE_MS } from '@/astro/constants';
import type { Night } from '@/astro/night-window';
import { scoreNight } from '@/astro/stargazing-score';
import type { Observer } from '@/astro/types';
import { formatShare, scoreVerdict } from '@/helpers/night-text';
import { formatAgo } from '@/helpers/times';
import { useNow } from '@/hooks/useNow';
import { useCloudsStore } from '@/stores/clouds.store';
import { addressOf, useSourcesStore } from '@/stores/sources.store';

import { Button } from '../Button';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { Txt } from '../Txt';
import { CloudSheet } from './CloudSheet';
import { ScoreRing } from './ScoreRing';

interface ScoreCardProps {
  observer: Observer;
  night: Night;
}

export const ScoreCard = ({ observer, night }: ScoreCardProps) => {
  const [isSettingClouds, setIsSettingClouds] = useState(false);
  const nowMs = useNow(MINUTE_MS);
  const url = useSourcesStore((sources) => addressOf('clouds', sources));
  const byHand = useCloudsStore((clouds) => cloudsByHand(clouds, nowMs));
  const picture = useCloudsStore((all) => freshCloudPicture(all, nowMs, url));
  const { score, darkness, moonlight, cloudCover } = useMemo(
    () => scoreNight(night, getCloudCover(observer, byHand, picture)),
    [night, observer, byHand, picture],
  );

  const describeClouds = (): string => {
    if (byHand !== null) return 'with clouds as you set them';
    return picture && cloudCover !== null
      ? `by a rough cloud estimate from ${formatAgo(nowMs - picture.takenAtMs)}`
      : 'clouds unknown';
  };

  return (
    <Card title="Stargazing Score" testID="score-card">
      <View className="flex-row items-center gap-5">
        <View className="flex-1 gap-1">
          <Figure label="Darkness" value={formatShare(darkness)} />
          <Figure label="Moonlight" value={formatShare(moonlight)} />
          <Figure
            label="Clouds"
            value={cloudCover === null ? '—' : formatShare(cloudCover)}
          />
        </View>
        <ScoreRing score={score} />
      </View>
      <View className="flex-row items-center gap-3">
        <Txt variant="label" className="flex-1">
          <Txt variant="label" tone="ink" className="font-semibold">
            {scoreVerdict(score)}
          </Txt>
          , {describeClouds()}
        </Txt>
        <Button label="Set clouds" onPress={() => setIsSettingClouds(true)} />
      </View>
      {isSettingClouds && (
        <CloudSheet
          byHand={byHand}
          pictured={getCloudCover(observer, null, picture)}
          untilMs={night.overMs}
          onClose={() => setIsSettingClouds(false)}
        />
      )}
    </Card>
  );
};
