// Kp and aurora in words.
import type { AuroraChance } from '@/astro/aurora';

/** "6", "2.67" */
export const formatKp = (kp: number): string => String(Number(kp.toFixed(2)));

const STORMS = ['Minor', 'Moderate', 'Strong', 'Severe', 'Extreme'];

/** On NOAA's G scale, where 4.67 ("5 minus") is already G1, but 8.67 is still G4. */
export const describeKp = (kp: number): string => {
  const level = kp < 9 ? Math.min(Math.round(kp), 8) : 9;
  if (level >= 5) return `${STORMS[level - 5]} storm (G${level - 4})`;
  return level === 4 ? 'Active' : level === 3 ? 'Unsettled' : 'Quiet';
};

export const CHANCE_NAMES: Record<AuroraChance, string> = {
  high: 'High',
  moderate: 'Moderate',
  low: 'Low',
};
