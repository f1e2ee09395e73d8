export { watchOpenedLinks as watchLinks } from './openedLinks';
