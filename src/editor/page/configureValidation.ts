import * as z from 'zod';

// The content security policy forbids the code that zod otherwise generates for object schemas.
z.config({ jitless: true });
