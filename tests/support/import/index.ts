export * from './convert';
export * from './enexFiles';
export * from './officeFiles';
