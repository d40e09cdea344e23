export { IssLive as default } from '@/templates/IssLive';
