// Serves the API alone, without the browser build.
import { serve } from './server';

serve().then(
  ({ url }) => console.log(`The API is at ${url}`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
