export { Location as default } from '@/templates/Location';
