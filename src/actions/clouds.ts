import { HOUR_MS } from '@/astro/constants';
import type { LatLon } from '@/astro/types';
import { formatAgo } from '@/helpers/times';
import { now } from '@/services/clock.service';
import {
  shrinkCloudPicture,
  whitenessAt,
} from '@/services/cloud-picture.service';
import type { CloudPicture, Clouds } from '@/stores/clouds.store';
import { useCloudsStore } from '@/stores/clouds.store';
import { addressOf } from '@/stores/sources.store';

import type { Feed } from './feed';
import type { Source } from './source';

const PICTURE_LASTS_MS = 6 * HOUR_MS;
/** Geostationary satellites see no further, and the pictures are filled in beyond. */
const PICTURED_LAT = 67.5;

export const cloudFeed: Feed = {
  key: 'clouds',
  url: () => addressOf('clouds'),
  maxAgeMs: 2 * HOUR_MS,
  maxBytes: 15e6,
  accept: (reply) => {
    const madeAtMs = Date.parse(reply.header('last-modified') ?? '') || now();
    const picture = {
      jpegBase64: shrinkCloudPicture(reply.body),
      takenAtMs: Math.min(madeAtMs, now()),
      url: addressOf('clouds'),
    };
    useCloudsStore.setState({ picture });
    return `A cloud picture of the world, made ${formatAgo(now() - picture.takenAtMs)}.`;
  },
};

export const CLOUD_SOURCES: Source[] = [
  {
    name: 'clouds',
    title: 'Clouds',
    hint: 'A picture of the whole world, twice as wide as high, in which white is cloud. It is read on this device.',
    feeds: () => [cloudFeed],
  },
];

/** Null once the picture has expired, or its source has been changed or removed. */
export const freshCloudPicture = (
  { picture }: Clouds,
  nowMs: number,
  url = cloudFeed.url(),
): CloudPicture | null =>
  picture?.url === url && Math.abs(nowMs - picture.takenAtMs) < PICTURE_LASTS_MS
    ? picture
    : null;

export const cloudsByHand = ({ byHand }: Clouds, nowMs: number) =>
  byHand && nowMs < byHand.untilMs ? byHand.cover : null;

/** The user's own figure, else the picture's, from 0 to 1. Null is "clouds unknown", as it is with no source. */
export const getCloudCover = (
  place: LatLon,
  byHand = cloudsByHand(useCloudsStore.getState(), now()),
  picture = freshCloudPicture(useCloudsStore.getState(), now()),
): number | null =>
  byHand ??
  (picture && Math.abs(place.lat) <= PICTURED_LAT
    ? whitenessAt(picture.jpegBase64, place)
    : null);

/** `null` takes the figure back. */
export const setCloudsByHand = (cover: number | null, untilMs: number): void =>
  useCloudsStore.setState({
    byHand: cover === null ? null : { cover, untilMs },
  });
