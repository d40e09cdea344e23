export { Catalog as default } from '@/templates/Catalog';
