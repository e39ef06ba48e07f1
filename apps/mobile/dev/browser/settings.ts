/** Reads `ciranda.dev.<name>` from localStorage, through which tests configure the browser fakes. */
export function readDevSetting(name: string): string | null {
  return localStorage.getItem(`ciranda.dev.${name}`);
}
