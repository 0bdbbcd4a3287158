import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

/** The build copies this directory next to the compiled module. */
const STATIC_DIRECTORY = fileURLToPath(new URL('static', import.meta.url));
const STATIC_PATH = '/static';

export function getStaticUrl(fileName: string) {
  return `${STATIC_PATH}/${fileName}`;
}

export function createStaticRouter() {
  return Router().use(STATIC_PATH, express.static(STATIC_DIRECTORY, { maxAge: '10m' }));
}
