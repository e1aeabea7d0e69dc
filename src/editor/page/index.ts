// Must run before any schema is defined.
import './configureValidation';

import { startPage } from './startPage';

startPage();
