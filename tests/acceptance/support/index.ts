export { expect } from '@playwright/test';
export * from '../../../dev/client';
export * from './app';
export * from './browser';
export * from './fixtures';
export * from './gestures';
