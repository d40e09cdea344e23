export { TransitDetail as default } from '@/templates/TransitDetail';
