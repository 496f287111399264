import type { AppInfo } from '@/ports/AppInfo';

import packageJson from '../../package.json';

export class FakeAppInfo implements AppInfo {
  getVersion(): string {
    return packageJson.version;
  }
}
