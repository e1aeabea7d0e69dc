export { exportThread } from './exportThread';
