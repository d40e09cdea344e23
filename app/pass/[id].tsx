export { PassDetail as default } from '@/templates/PassDetail';
