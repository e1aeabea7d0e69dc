import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createElement } from 'react';
import { App } from '../App';
import { createDependencies } from '../src/services/createDependencies';
import { getFirebaseSettings, LOOPBACK_HOST, PORTS } from './settings';

/** The emulators run on the computer that serves the app. */
function getEmulatorHost(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname;
  return !host || host === 'localhost' ? LOOPBACK_HOST : host;
}

const host = getEmulatorHost();
const dependencies = createDependencies(getFirebaseSettings(host));
const { auth, firestore } = dependencies.firebase;
connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firestore, host, PORTS.firestore);

registerRootComponent(() => createElement(App, { dependencies }));
