import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumPath } from './chromium';

if (!chromiumPath && !existsSync(chromium.executablePath())) {
  execSync('npx playwright install chromium', { stdio: 'inherit' });
}
