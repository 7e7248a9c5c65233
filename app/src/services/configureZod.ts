import { z } from 'zod';

// The web app's security policy forbids compiling code at run time, and zod would try it.
z.config({ jitless: true });
