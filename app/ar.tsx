export { SkyView as default } from '@/templates/SkyView';
