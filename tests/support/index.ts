export { pressButton, pressButtonAsync } from './pressButton';
export { renderScreen } from './renderScreen';
export * from './syncFixture';
export { waitUntil } from './waitUntil';
