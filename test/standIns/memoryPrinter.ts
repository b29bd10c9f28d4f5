import type { Printer } from '@/types/print';

import type { MemoryFiles } from './memoryFiles';

export class MemoryPrinter implements Printer {
  readonly documents: string[] = [];

  constructor(private readonly files: MemoryFiles) {}

  async fonts() {
    return { regular: btoa('regular'), strong: btoa('strong') };
  }

  async base64(uri: string) {
    return btoa(this.files.read(uri));
  }

  async print(html: string) {
    this.documents.push(html);
  }
}
