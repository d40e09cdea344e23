export { TransitCountdown as default } from '@/templates/TransitCountdown';
