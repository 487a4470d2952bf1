import type { ComponentType } from 'react';

import type { Direction } from '@shared/direction';

import type { Billing } from './billing';

/** Keeps one secret across launches. Any call may reject, for one on a locked phone. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** MP3 files kept on the device. Remember names, never URIs: iOS moves the app's folder. */
export interface AudioFiles {
  /** The names of the whole files. */
  list(): Promise<string[]>;
  /** Something that a player can load, or null when the file is not kept. */
  uriOf(name: string): Promise<string | null>;
  /** Keeps all of the bytes or none of them. */
  save(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** The system's share sheet. A `title` is any text: the file name is made from it. */
export interface Sharing {
  shareAudio(audio: { name: string; title: string }): Promise<void>;
  shareText(message: { title: string; text: string }): Promise<void>;
  shareJson(document: { title: string; json: string }): Promise<void>;
  /** Deletes the copies that were made for the share sheet. */
  clear(): Promise<void>;
}

export interface LayoutDirection {
  /** On a phone, a change of direction restarts the app. */
  apply(direction: Direction, language: string): Promise<void>;
}

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  tokenVault: TokenVault;
  audioFiles: AudioFiles;
  sharing: Sharing;
  layoutDirection: LayoutDirection;
  /** Without it, the Store says that purchases are unavailable. */
  billing?: Billing;
  /** Mounted beside the navigator, for services that need views of their own. */
  Host?: ComponentType;
}

let installed: Services | undefined;

export function installServices(given: Services): void {
  installed = { ...given, apiUrl: given.apiUrl.replace(/\/+$/, '') };
}

export function services(): Services {
  if (!installed) throw new Error('The entry point has not installed the services yet.');
  return installed;
}
