export { Globe as default } from '@/templates/Globe';
