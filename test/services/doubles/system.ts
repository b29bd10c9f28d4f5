import { disk } from './disk';

interface SystemState {
  decimalSeparator: string | null;
  /** What each share sheet was given, read as it opened. */
  shared: { name: string; content: string; options: object }[];
}

const initialState = (): SystemState => ({ decimalSeparator: '.', shared: [] });

export const system = {
  ...initialState(),

  reset(): void {
    Object.assign(system, initialState());
  },
};

export const sharingModule = {
  /** Resolves whether the user shares or cancels. */
  async shareAsync(uri: string, options: object): Promise<void> {
    const { name, content } = disk.open(uri);
    system.shared.push({ name, content, options });
  },
};

export const localizationModule = {
  getLocales: (): object[] => [{ decimalSeparator: system.decimalSeparator }],
};
