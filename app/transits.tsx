export { Transits as default } from '@/templates/Transits';
