import { services } from '@/lib/services';
import { type Tokens, tokensSchema } from '@shared/contracts/auth';

/** Memory is the truth and the vault is its copy, so a vault that fails signs nobody out. */
let tokens: Tokens | null = null;
let inVault: Tokens | null = null;
let lastSave = Promise.resolve();

export const currentTokens = () => tokens;

export async function loadTokens(): Promise<void> {
  const secret = await services().tokenVault.read();
  tokens = inVault = secret ? tokensSchema.parse(JSON.parse(secret)) : null;
}

/** Brings the vault up to date. A save that fails is tried again by the next call. */
export function saveTokens(): Promise<void> {
  lastSave = lastSave
    .then(async () => {
      const saving = tokens;
      if (saving === inVault) return;
      const vault = services().tokenVault;
      await (saving ? vault.write(JSON.stringify(saving)) : vault.clear());
      inVault = saving;
    })
    .catch(() => undefined);
  return lastSave;
}

export function replaceTokens(next: Tokens | null): Promise<void> {
  tokens = next;
  return saveTokens();
}
