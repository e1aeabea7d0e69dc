import {
  ADMIN_SDK_ENVIRONMENT,
  FUNCTION_PARAMETERS,
  FUNCTION_SECRETS,
} from '../../../dev/settings';

// Lets a test import server modules and run them in its own process, against the emulators.
Object.assign(process.env, ADMIN_SDK_ENVIRONMENT, FUNCTION_PARAMETERS, FUNCTION_SECRETS);
