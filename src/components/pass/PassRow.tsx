import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { passRoute } from '@/actions/passes';
import type { Observer } from '@/astro/types';
import type { PredictedPass } from '@/astro/visibility';
import { formatMagnitude } from '@/helpers/figures';
import {
  describeCourse,
  HIDDEN_BECAUSE,
  watchedPart,
} from '@/helpers/pass-text';
import { useSiteFormat } from '@/hooks/useSiteFormat';

import { Icon } from '../Icon';
import { Txt } from '../Txt';

interface PassRowProps {
  pass: PredictedPass;
  /** The object's name. Without one, the row leads with whether the pass is visible. */
  title?: string;
  /** A further line, in the accent colour. */
  note?: string;
  /** Where the pass is seen from, if not the user's location. Times are then that site's. */
  site?: Observer;
}

const Row = ({ pass, title, note, site }: PassRowProps) => {
  const format = useSiteFormat(site);
  const { time } = watchedPart(pass).rise;
  const status = pass.hiddenBy ? HIDDEN_BECAUSE[pass.hiddenBy] : 'Visible';
  return (
    <Pressable
      role="button"
      testID="pass-row"
      onPress={() => router.push(passRoute(pass, site))}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className={title ? 'min-w-12' : 'min-w-20'}>
        <Txt variant="heading">{format.time(time)}</Txt>
        <Txt variant="caption">
          {format.pattern(time, title ? 'EEE d' : 'EEE d MMM')}
        </Txt>
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          {!title && pass.visible && (
            <Icon name="eye-outline" size={16} color="accent" />
          )}
          <Txt
            variant="value"
            tone={title ? 'ink' : pass.visible ? 'accent' : 'muted'}
            className="shrink"
          >
            {title ?? status}
          </Txt>
        </View>
        <Txt variant="label">{describeCourse(pass)}</Txt>
        {note ? (
          <Txt variant="label" tone="accent">
            {note}
          </Txt>
        ) : null}
      </View>
      {pass.visible && (
        <View className="items-end">
          <Txt variant="value">{formatMagnitude(pass.maxMag)}</Txt>
          <Txt variant="caption">mag</Txt>
        </View>
      )}
    </Pressable>
  );
};

/** One pass in a list: when it appears, its course and its brightness. A tap opens it. */
export const PassRow = memo(Row);
