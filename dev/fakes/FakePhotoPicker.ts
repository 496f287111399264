import type { PhotoPicker } from '@/ports/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** Base64 JPEG data, `null` for a cancelled choice, or an error to reject with. */
  result: string | null | Error = null;

  async pickSquarePhoto(): Promise<string | null> {
    if (this.result instanceof Error) throw this.result;
    return this.result;
  }
}
