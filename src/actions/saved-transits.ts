import { MINUTE_MS } from '@/astro/constants';
import { compareShots } from '@/astro/disc/change';
import type { Shot } from '@/astro/disc/shot';
import { describeShot } from '@/astro/disc/shot';
import { orbitOf } from '@/astro/orbit';
import { toIso, toMs } from '@/astro/time';
import type { TransitKey } from '@/astro/transit/id';
import { transitId } from '@/astro/transit/id';
import type { Observer, Satellite } from '@/astro/types';
import { messageOf } from '@/helpers/errors';
import { describeChange, shotTitle, summariseShot } from '@/helpers/shot-text';
import { now } from '@/services/clock.service';
import { showError, showNotice } from '@/services/toast.service';
import { useCatalogStore } from '@/stores/catalog.store';
import { useLocationStore } from '@/stores/location.store';
import type { ReminderSubject } from '@/stores/reminders.store';
import type { PackedSpot, SavedTransit } from '@/stores/saved-transits.store';
import {
  MAX_SAVED_TRANSITS,
  useSavedTransitsStore,
  useTransitSpotsStore,
} from '@/stores/saved-transits.store';

import { currentFormat } from './format';
import { notifyNow } from './notifications';
import { cancelReminders, updateReminders } from './reminder-schedule';

/** To about a metre, and no finer, to keep the stored value small. */
export const packSpot = ({ lat, lon, elevationM }: Observer): PackedSpot => [
  Number(lat.toFixed(5)),
  Number(lon.toFixed(5)),
  Math.round(elevationM),
];

/** Undefined for a transit restored from a backup, which holds no coordinates. */
export const unpackSpot = (packed?: PackedSpot): Observer | undefined =>
  packed && { lat: packed[0], lon: packed[1], elevationM: packed[2] };

const toMinute = (ms: number): string =>
  toIso(Math.round(ms / MINUTE_MS) * MINUTE_MS);

/** The same passage, though its time has moved or another spot sees it at another moment. */
export const findSaved = (
  transits: SavedTransit[],
  key: TransitKey,
): SavedTransit | undefined =>
  transits.find(
    ({ id, element, body, time }) =>
      id === transitId(key) ||
      (element.noradId === key.noradId &&
        body === key.body &&
        Math.abs(toMs(time) - toMs(key.time)) < orbitOf(element).periodMs / 4),
  );

/** With the newest orbit known, which is the saved one if the catalogue has lost it. */
export const satelliteOf = (
  { name, element }: SavedTransit,
  listed: Satellite | undefined,
): Satellite => {
  if (!listed)
    return {
      noradId: element.noradId,
      name,
      category: 'other',
      notable: false,
      element,
    };
  return toMs(listed.element.epoch) >= toMs(element.epoch)
    ? listed
    : { ...listed, element };
};

export const reminderSubjectOf = (id: string, shot: Shot): ReminderSubject => ({
  kind: 'transit',
  refId: id,
  eventAtMs: shot.ms - shot.durationS * 500,
  title: shotTitle(shot),
  body: summariseShot(shot, currentFormat(), now()).join(' '),
  route: `/transit/${id}`,
});

const put = (saved: SavedTransit): void =>
  useSavedTransitsStore.setState(({ transits }) => ({
    transits: [...transits.filter(({ id }) => id !== saved.id), saved].sort(
      (a, b) => toMs(a.time) - toMs(b.time),
    ),
  }));

export const removeSavedTransit = (id: string): void => {
  useSavedTransitsStore.setState(({ transits }) => ({
    transits: transits.filter((saved) => saved.id !== id),
  }));
  useTransitSpotsStore.setState(({ spots: { [id]: _removed, ...spots } }) => ({
    spots,
  }));
  void cancelReminders({ kind: 'transit', refId: id });
};

/** Saves a transit, or moves the spot of one that is saved already. */
export const saveTransit = (shot: Shot): void => {
  const { transits } = useSavedTransitsStore.getState();
  const existing = findSaved(transits, shot);
  if (!existing && transits.length >= MAX_SAVED_TRANSITS) {
    showError(
      `Not saved: the limit is ${MAX_SAVED_TRANSITS} transits. Remove one first.`,
    );
    return;
  }
  const id = existing?.id ?? transitId(shot);
  const { name, element } = shot.satellite;
  useTransitSpotsStore.setState(({ spots }) => ({
    spots: { ...spots, [id]: packSpot(shot.spot) },
  }));
  put({
    id,
    name,
    element,
    body: shot.body,
    time: toMinute(shot.ms),
    news: null,
  });
  void updateReminders(reminderSubjectOf(id, shot));
  showNotice(existing ? 'Spot saved' : 'Transit saved');
};

export const dismissNews = (saved: SavedTransit): void =>
  put({ ...saved, news: null });

const recheck = async (saved: SavedTransit): Promise<void> => {
  const { id, body, time, element } = saved;
  const spot =
    unpackSpot(useTransitSpotsStore.getState().spots[id]) ??
    useLocationStore.getState().location;
  if (!spot) return;
  const satellite = satelliteOf(
    saved,
    useCatalogStore.getState().byId.get(element.noradId),
  );
  const before = describeShot({
    satellite: { ...satellite, element },
    spot,
    body,
    time,
  });
  const after = describeShot({ satellite, spot, body, time });
  if (Math.max(before?.ms ?? 0, after?.ms ?? 0) < now()) return;

  // Without a change the old orbit stays, so that small moves add up until they count.
  const change = compareShots(before, after);
  const news = change && describeChange(change);
  if (news) {
    const title = shotTitle({
      satellite,
      body,
      crosses: Boolean(before?.crosses),
    });
    put({
      ...saved,
      news,
      element: satellite.element,
      time: after ? toMinute(after.ms) : time,
    });
    (change.path === 'left' || !after ? showError : showNotice)(
      `${title}: ${news}`,
    );
    if (change.isUrgent)
      await notifyNow({
        id: `transit-news:${id}`,
        title,
        body: news,
        route: `/transit/${id}`,
      });
  }
  await (after
    ? updateReminders(reminderSubjectOf(id, after))
    : cancelReminders({ kind: 'transit', refId: id }));
};

/** Recomputes every coming saved transit with the newest orbits, and tells the user what changed. */
export const recheckSavedTransits = async (): Promise<void> => {
  try {
    await Promise.all(useSavedTransitsStore.getState().transits.map(recheck));
  } catch (error) {
    showError(`Saved transits could not be checked. (${messageOf(error)})`);
  }
};

export const watchSavedTransits = (): (() => void) => {
  void recheckSavedTransits();
  return useCatalogStore.subscribe(() => void recheckSavedTransits());
};
