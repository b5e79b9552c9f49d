export { databaseTurn } from '@/shell/tab.web';
