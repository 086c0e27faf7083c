import fs from 'node:fs';
import path from 'node:path';
import { PrerequisiteError } from '../../dev/scripts/prerequisites';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env.PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new PrerequisiteError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
