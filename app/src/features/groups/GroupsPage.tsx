export { Page as GroupsPage } from './entry';
