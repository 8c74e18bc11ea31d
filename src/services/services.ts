import type { ComponentType, Ref, RefObject } from 'react';
import type { View } from 'react-native';

export type Unsubscribe = () => void;

/** Private file storage. A key is a relative path whose first segment is the user's id. */
export interface BookStore {
  put(userKey: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when no file has `key`. */
  get(key: string): Promise<Uint8Array>;
  /** Removes the file or directory at `key`, if there is one. */
  delete(key: string): Promise<void>;
  deleteAll(userId: string): Promise<void>;
  /** A URI from which an image component can load the file at `key`. */
  getUri(key: string): string;
}

export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface AuthUser {
  id: string;
  providerSub: string;
  displayName: string;
  email: string | null;
}

export interface AuthService {
  /** Calls `listener` once the persisted session is known, and on every change. */
  subscribe(listener: (user: AuthUser | null) => void): Unsubscribe;
  /** Rejects when the provider flow is cancelled or fails. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  /** Rejects unless `userId` is the signed-in user, so a late request cannot reach another account. */
  getIdToken(userId: string): Promise<string>;
}

/** A picked or downloaded file whose size is known before its content is read. */
export interface SourceFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the temporary copy. */
  discard(): void;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(progress: { receivedByteCount: number; totalByteCount: number | null }): void;
}

export interface FileService {
  /** Resolves with an empty array when the user cancels. */
  pickEpubFiles(): Promise<SourceFile[]>;
  downloadFile(url: string, options: DownloadOptions): Promise<SourceFile>;
  /** SHA-256 in hexadecimal. */
  computeHash(bytes: Uint8Array): Promise<string>;
}

export interface SharingService {
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Renders `view` to a PNG of `size` pixels and opens the share sheet. */
  shareViewImage(
    view: RefObject<View | null>,
    size: { width: number; height: number },
  ): Promise<void>;
}

export interface NetworkService {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** IANA timezone name. */
  getTimezone(): string;
}

export interface ReaderWebViewHandle {
  /** Dispatches a `message` event whose `data` is `message` in the page. */
  postMessage(message: string): void;
}

export interface ReaderWebViewProps {
  ref: Ref<ReaderWebViewHandle>;
  html: string;
  backgroundColor: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  onProcessTerminated(): void;
}

/** Everything that differs between production and development. Each entry point builds one. */
export interface Services {
  auth: AuthService;
  bookStore: BookStore;
  keyValueStore: KeyValueStore;
  files: FileService;
  sharing: SharingService;
  network: NetworkService;
  clock: Clock;
  /** Whether `userId` has used Delete my data. Needs no session. Rejects when the request fails. */
  isUserDeleted(userId: string): Promise<boolean>;
  functionsBaseUrl: string;
  catalogueBaseUrl: string;
  /** The organisation that receives chapter text, as the AI permission sheet names it. */
  aiProviderName: string;
  ReaderWebView: ComponentType<ReaderWebViewProps>;
}
