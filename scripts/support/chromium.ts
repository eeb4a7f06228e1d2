import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(): string {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(
      existsSync,
    );
  if (!executablePath)
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findExecutable(), args: ['--font-render-hinting=none'] };
}
