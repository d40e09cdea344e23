import type { Category } from '@/astro/types';

export const CATEGORY_NAMES: Record<Category, string> = {
  station: 'Stations',
  starlink: 'Starlink',
  weather: 'Weather',
  navigation: 'Navigation',
  science: 'Science',
  bright: 'Bright',
  other: 'Other',
};
