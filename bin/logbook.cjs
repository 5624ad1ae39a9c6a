#!/usr/bin/env node
// The server runs in this very process, so that a signal reaches it and it can close its database.
require('tsx/cjs');
require('../server/main.ts');
