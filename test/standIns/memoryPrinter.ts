import type { Printer } from '@/types/services';

export class MemoryPrinter implements Printer {
  readonly documents: string[] = [];

  async print(html: string) {
    this.documents.push(html);
  }
}
