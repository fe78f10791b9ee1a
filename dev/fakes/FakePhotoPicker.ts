import type { PhotoPicker, PhotoResult } from '@/services/photo/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  result: PhotoResult = { status: 'cancelled' };

  async pickPhoto(): Promise<PhotoResult> {
    return this.result;
  }
}
