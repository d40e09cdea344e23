export { LaunchDetail as default } from '@/templates/LaunchDetail';
