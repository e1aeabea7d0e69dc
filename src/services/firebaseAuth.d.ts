import 'firebase/auth';

// The package's React Native build exports this function, but its typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
