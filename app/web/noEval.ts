import {z} from 'zod';

// The page's content security policy forbids the code that zod would generate.
z.config({jitless: true});
