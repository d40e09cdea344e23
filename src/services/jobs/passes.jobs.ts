export {
  upcomingPasses,
  eachVisiblePass as visiblePasses,
} from '@/astro/pass-search';
