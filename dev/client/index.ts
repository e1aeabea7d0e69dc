export * from './account';
export * from './callables';
export * from './mail';
export * from './threads';
