export { Tonight as default } from '@/templates/Tonight';
