export { Screen as default } from '@/components/Screen';
