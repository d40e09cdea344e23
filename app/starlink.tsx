export { Starlink as default } from '@/templates/Starlink';
