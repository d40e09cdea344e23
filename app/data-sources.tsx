export { DataSources as default } from '@/templates/DataSources';
