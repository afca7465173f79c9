export { redirectSystemPath } from '@/widget/redirectSystemPath';
