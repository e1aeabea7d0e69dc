import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, indexedDBLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import type { FirebaseSettings } from '../config/firebaseSettings';
import type { Dependencies } from './dependencies';
import { IframeEditorHost } from './editorHost/IframeEditorHost';
import { WebViewEditorHost } from './editorHost/WebViewEditorHost';
import { createBrowserFileGateway, createNativeFileGateway } from './files';
import { createFirebase } from './firebase';
import { createBrowserConnectivity, createNativeConnectivity } from './platform/connectivity';
import { createIndexedDbStorage } from './platform/indexedDbStorage';
import { createWebStorageLock, UNCONTENDED_STORAGE_LOCK } from './platform/storageLocks';
import { createBrowserNotifier } from './push/browserNotifier';
import { createFirestorePushGateway } from './push/firestorePushGateway';
import { createNativeNotifier } from './push/nativeNotifier';

function createNativeDependencies(settings: FirebaseSettings): Dependencies {
  const firebase = createFirebase(settings, getReactNativePersistence(AsyncStorage));
  return {
    firebase,
    storage: AsyncStorage,
    storageLock: UNCONTENDED_STORAGE_LOCK,
    connectivity: createNativeConnectivity(),
    pushGateway: createFirestorePushGateway(firebase, AsyncStorage, createNativeNotifier()),
    fileGateway: createNativeFileGateway(),
    EditorHost: WebViewEditorHost,
  };
}

function createBrowserDependencies(settings: FirebaseSettings): Dependencies {
  const firebase = createFirebase(settings, indexedDBLocalPersistence);
  const storage = createIndexedDbStorage();
  return {
    firebase,
    storage,
    storageLock: createWebStorageLock(),
    connectivity: createBrowserConnectivity(),
    pushGateway: createFirestorePushGateway(firebase, storage, createBrowserNotifier()),
    fileGateway: createBrowserFileGateway(),
    EditorHost: IframeEditorHost,
  };
}

/** Selects the native or the browser adapters. */
export function createDependencies(settings: FirebaseSettings): Dependencies {
  return Platform.OS === 'web'
    ? createBrowserDependencies(settings)
    : createNativeDependencies(settings);
}
