const path = require('node:path');
const express = require('express');
const { PREVIEW_URL } = require('./environment');

const root = path.resolve('dev/dist');
const { hostname, port } = new URL(PREVIEW_URL);

express()
  .use(express.static(root))
  .use((request, response) => response.sendFile('index.html', { root }))
  .listen(port, hostname);
