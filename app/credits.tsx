export { Credits as default } from '@/templates/Credits';
