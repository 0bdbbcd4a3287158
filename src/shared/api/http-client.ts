import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** The app's only axios instance. Startup sets its `baseURL`. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });
