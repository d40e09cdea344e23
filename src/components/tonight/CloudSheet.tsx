import { router } from 'expo-router';

import { cloudFeed, setCloudsByHand } from '@/actions/clouds';
import { MINUTE_MS } from '@/astro/constants';
import { formatShare } from '@/helpers/night-text';
import { useFeedStates } from '@/hooks/useFeedStates';
import { useNow } from '@/hooks/useNow';

import { Button } from '../Button';
import { Choice } from '../Choice';
import { ListRow } from '../ListRow';
import { describeFeed } from '../orbits/FeedStatusLine';
import { Sheet } from '../Sheet';
import { Txt } from '../Txt';

const COVERS = [0, 0.1, 0.25, 0.5, 0.75, 0.9, 1].map((cover) => ({
  value: cover,
  label: formatShare(cover),
}));

interface CloudSheetProps {
  byHand: number | null;
  pictured: number | null;
  untilMs: number;
  onClose(): void;
}

export const CloudSheet = ({
  byHand,
  pictured,
  untilMs,
  onClose,
}: CloudSheetProps) => {
  const feed = useFeedStates([cloudFeed])[0]!;
  const nowMs = useNow(MINUTE_MS);
  const automatic =
    pictured === null ? 'Unknown' : `Estimate (${formatShare(pictured)})`;
  return (
    <Sheet title="Tonight’s clouds" onClose={onClose}>
      <Txt variant="label">
        How much of the sky is covered? Your figure lasts until the night ends.
      </Txt>
      <Choice<number | null>
        label="Cloud cover"
        options={[{ value: null, label: automatic }, ...COVERS]}
        value={byHand}
        onChange={(cover) => setCloudsByHand(cover, untilMs)}
      />
      <ListRow
        icon="weather-cloudy"
        title="Cloud picture"
        subtitle={
          feed.hasAddress
            ? describeFeed(feed, nowMs)
            : 'Connect a source for a rough estimate'
        }
        onPress={() => {
          onClose();
          router.push('/data-sources');
        }}
      />
      {feed.hasAddress && (
        <Txt variant="caption">
          The picture shows the last few hours and is no forecast. It can miss
          low cloud, takes cold ground for cloud, and stops at latitude 67.5°.
        </Txt>
      )}
      <Button kind="primary" label="Done" onPress={onClose} />
    </Sheet>
  );
};
