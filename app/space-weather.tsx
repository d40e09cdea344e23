export { SpaceWeather as default } from '@/templates/SpaceWeather';
