// A browser has no keychain. Secrets are as private there as the diary is: readable by this origin alone.
const keyOf = (name: string) => `secret.${name}`;

export const readSecret = async (name: string): Promise<string | null> => localStorage.getItem(keyOf(name));

export async function writeSecret(name: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(keyOf(name));
  else localStorage.setItem(keyOf(name), value);
}
