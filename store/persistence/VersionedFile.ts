import { SAFETY_FOLDER } from '@/constants/files';
import type { StoredFiles, TextParts } from '@/types/services';

const VERSION_DIGITS = 9;

/**
 * A file that is replaced by writing its next version and then deleting the earlier ones, because
 * the file system's own overwrite deletes first.
 */
export class VersionedFile {
  private readonly prefix: string;

  constructor(
    private readonly files: StoredFiles,
    name: string,
  ) {
    this.prefix = `${SAFETY_FOLDER}/${name}-`;
  }

  async latestPath(): Promise<string | undefined> {
    return (await this.paths()).at(-1);
  }

  /** `ending` follows the version number in the file's name. */
  async replace(text: TextParts, ending: string = '.json'): Promise<void> {
    const earlier = await this.paths();
    const version = (parseInt(earlier.at(-1)?.slice(this.prefix.length) ?? '', 10) || 0) + 1;
    const path = this.prefix + String(version).padStart(VERSION_DIGITS, '0') + ending;
    await this.files.write(path, text);
    // One that stays behind is never read, and goes with the next version.
    for (const each of earlier) await this.files.remove(each).catch(() => undefined);
  }

  /** The latest goes last, so that an interruption never leaves an earlier one to be read. */
  async remove(): Promise<void> {
    for (const path of await this.paths()) await this.files.remove(path);
  }

  private async paths(): Promise<string[]> {
    const paths = await this.files.list(SAFETY_FOLDER);
    return paths.filter((path) => path.startsWith(this.prefix)).sort();
  }
}
