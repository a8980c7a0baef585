// A browser has no keychain. The server's content security policy keeps other scripts off the page.
export const readSecret = async (name: string): Promise<string | null> => localStorage.getItem(name);

export const writeSecret = async (name: string, value: string | null): Promise<void> =>
  value === null ? localStorage.removeItem(name) : localStorage.setItem(name, value);
