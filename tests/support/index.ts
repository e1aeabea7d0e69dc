export { renderScreen } from './renderScreen';
export * from './syncFixture';
export { waitUntil } from './waitUntil';
