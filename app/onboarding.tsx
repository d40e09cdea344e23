export { Onboarding as default } from '@/templates/Onboarding';
