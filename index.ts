import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { readFirebaseSettings } from './src/config/firebaseSettings';
import { createDependencies } from './src/services/createDependencies';

const dependencies = createDependencies(readFirebaseSettings());

registerRootComponent(() => createElement(App, { dependencies }));
