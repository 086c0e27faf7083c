import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

const { env } = process;

// Worker processes inherit the variable, so all processes of one run agree on the id.
export const RUN_ID = (env.E2E_RUN_ID ??= randomBytes(4).toString('hex'));
export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/e2e', RUN_ID);

const resolveDirectory = (setting, name) => path.resolve(setting || path.join(RUN_DIRECTORY, name));

export const MEDIA_DIRECTORY = path.join(RUN_DIRECTORY, 'media');
export const PREVIEW_DIRECTORY = resolveDirectory(env.E2E_PREVIEW_DIRECTORY, 'preview');
export const BACKOFFICE_DIRECTORY = resolveDirectory(env.E2E_BACKOFFICE_DIRECTORY, 'backoffice');
export const API_LOG_PATH = path.join(ROOT_DIRECTORY, 'test-results', RUN_ID, 'api.log');

export const ADMIN_DATABASE_URL = env.TEST_DATABASE_URL || 'postgresql:///postgres';
export const DATABASE_NAME = `doorstamp_e2e_${RUN_ID}`;
export const DATABASE_URL = Object.assign(new URL(ADMIN_DATABASE_URL), {
  pathname: DATABASE_NAME,
}).href;

/** Available in tests: the global set-up chooses the ports. */
export const getUrls = () => JSON.parse(env.E2E_URLS);

export function setUrls(urls) {
  env.E2E_URLS = JSON.stringify(urls);
}
