export { SatelliteDetail as default } from '@/templates/SatelliteDetail';
