export interface AppInfo {
  getVersion(): string;
}
