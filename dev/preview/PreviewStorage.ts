/** Keeps fields of the fakes in `localStorage`, so that the fake phone's state survives a reload. */
export class PreviewStorage {
  private readonly fieldReaders = new Map<string, () => unknown>();

  /** Restores `fieldNames` of `target` now, and includes them in each `saveFields`. The values must be JSON. */
  persistFields<Target extends object>(
    key: string,
    target: Target,
    fieldNames: readonly (keyof Target)[],
  ): void {
    Object.assign(target, JSON.parse(localStorage.getItem(key) ?? '{}'));
    this.fieldReaders.set(key, () => Object.fromEntries(fieldNames.map((name) => [name, target[name]])));
  }

  saveFields(): void {
    for (const [key, readFields] of this.fieldReaders)
      localStorage.setItem(key, JSON.stringify(readFields()));
  }

  /** Deletes the saved state. Later calls to `saveFields` write nothing. */
  clearFields(): void {
    for (const key of this.fieldReaders.keys()) localStorage.removeItem(key);
    this.fieldReaders.clear();
  }
}
