export { Events as default } from '@/templates/Events';
