import '../global.css';

export { RootLayout as default } from '@/templates/RootLayout';
