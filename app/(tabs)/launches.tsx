export { Launches as default } from '@/templates/Launches';
