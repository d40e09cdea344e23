import { View } from 'react-native';

import {
  chooseOrbitGroup,
  isByGroup,
  isGroupChosen,
  ORBIT_GROUPS,
} from '@/actions/orbit-feed';
import { useOrbitGroupsStore } from '@/stores/orbit-groups.store';
import { addressOf, useSourcesStore } from '@/stores/sources.store';

import { Chip } from '../Chip';
import { Txt } from '../Txt';

/** The groups that are kept fresh. Draws nothing for an address that is one file. */
export const OrbitGroups = () => {
  const hasGroups = useSourcesStore((state) =>
    isByGroup(addressOf('orb', state)),
  );
  const choice = useOrbitGroupsStore();
  if (!hasGroups) return null;
  return (
    <View>
      <View
        role="group"
        aria-label="Groups"
        className="flex-row flex-wrap gap-x-2"
      >
        {ORBIT_GROUPS.map((group) => {
          const isChosen = isGroupChosen(group, choice);
          return (
            <Chip
              key={group.id}
              label={group.title}
              selected={isChosen}
              onPress={() => chooseOrbitGroup(group, !isChosen)}
            />
          );
        })}
      </View>
      <Txt variant="caption">
        Each is renewed after 12 hours. The last two take several megabytes.
      </Txt>
    </View>
  );
};
