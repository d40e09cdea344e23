import { router } from 'expo-router';

import type { ShotProblem } from '@/hooks/useShot';

import { EmptyState } from '../EmptyState';
import { NeedsLocation } from '../NeedsLocation';

const FIND = {
  label: 'Find transits',
  onPress: () => router.replace('/transits'),
};

const EXPLANATIONS = {
  link: {
    title: 'This link names no transit',
    text: 'It may have been cut short.',
    action: FIND,
  },
  satellite: {
    title: 'This satellite is not in your catalogue',
    text: 'Get orbits that include it, then open the link again.',
    action: {
      label: 'Get orbits',
      onPress: () => router.push('/data-sources'),
    },
  },
  decayed: {
    title: 'No position at that time',
    text: 'By its orbit, this satellite has re-entered by then.',
    action: FIND,
  },
};

interface ShotUnavailableProps {
  problem: ShotProblem;
}

export const ShotUnavailable = ({ problem }: ShotUnavailableProps) =>
  problem === 'location' ? (
    <NeedsLocation what="Transits" />
  ) : (
    <EmptyState icon="telescope" {...EXPLANATIONS[problem]} />
  );
