import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { Storyteller } from '@shared/storyteller';

import { SetupError } from './config';
import type { PurchaseVerifier } from './purchases/verifier';

async function loadPlugIn<T>(setting: string, specifier: string, methods: (keyof T & string)[]): Promise<T> {
  try {
    const { default: create }: { default?: () => Promise<T | undefined> } = await import(
      existsSync(specifier) ? pathToFileURL(specifier).href : specifier
    );
    if (typeof create !== 'function') throw new Error('its default export is not a function');
    const plugIn = await create();
    if (!plugIn || methods.some((method) => typeof plugIn[method] !== 'function')) {
      throw new Error(`it must provide ${methods.join(' and ')}`);
    }
    return plugIn;
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new SetupError(`${setting} names ${specifier}, which could not be started: ${cause}`);
  }
}

export const loadStoryteller = (specifier: string) =>
  loadPlugIn<Storyteller>('STORYTELLER', specifier, ['writeStory', 'narrate']);

export const loadPurchaseVerifier = (specifier: string) =>
  loadPlugIn<PurchaseVerifier>('PURCHASE_VERIFIER', specifier, ['verify']);
