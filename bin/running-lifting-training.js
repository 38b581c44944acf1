#!/usr/bin/env node
const { join } = require('node:path');

const { runCommand } = require('../dist/server');

runCommand(process.argv.slice(2), { webRoot: join(__dirname, '../dist/web') }).then(
  console.log,
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
