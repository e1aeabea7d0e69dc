export * from './createBrowserFileGateway';
export * from './createNativeFileGateway';
export * from './fileGateway';
