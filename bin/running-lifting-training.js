#!/usr/bin/env node
const { join } = require('node:path');

const { serve } = require('../dist/server');

serve({ webRoot: join(__dirname, '../dist/web') }).then(
  ({ url }) => console.log(`Running Lifting Training is at ${url}`),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
