import {
  AGES_DAYS,
  coverage,
  historySamples,
} from '../scripts/calibration/outcomes';
import { hasRealData } from './real-data';

(hasRealData ? it : it.skip)(
  'the 80% band holds 70–90% of held-out outcomes at every age',
  () => {
    const heldOut = historySamples().flatMap((sample) => sample.heldOut);
    for (const days of AGES_DAYS) {
      for (const percent of coverage(
        heldOut.filter(({ ageDays }) => ageDays === days),
      )) {
        expect(percent).toBeGreaterThanOrEqual(70);
        expect(percent).toBeLessThanOrEqual(90);
      }
    }
  },
  300_000,
);
