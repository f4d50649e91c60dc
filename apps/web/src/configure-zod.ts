import { z } from 'zod';

// By default zod compiles schemas with `new Function`, which the content security policy forbids.
z.config({ jitless: true });
