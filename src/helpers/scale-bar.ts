import type { Units } from './figures';
import { KM_PER_MILE, METRES_PER_FOOT } from './figures';

/** The large unit, then the small one. */
const UNITS = {
  metric: [
    { name: 'km', km: 1 },
    { name: 'm', km: 0.001 },
  ],
  imperial: [
    { name: 'mi', km: KM_PER_MILE },
    { name: 'ft', km: METRES_PER_FOOT / 1000 },
  ],
} as const;

/** The longest round length within `maxKm`. */
export const scaleBarFor = (
  maxKm: number,
  units: Units,
): { km: number; label: string } => {
  'worklet';
  const [large, small] = UNITS[units];
  const unit = maxKm >= large.km ? large : small;
  const most = maxKm / unit.km;
  const power = 10 ** Math.floor(Math.log10(most));
  const count = power * (most >= 5 * power ? 5 : most >= 2 * power ? 2 : 1);
  return { km: count * unit.km, label: `${count} ${unit.name}` };
};
