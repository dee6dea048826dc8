import type { AxiosInstance } from "axios";
import type { ComponentType } from "react";

import type { ApiError, Schemas } from "../api/types";

export type Unsubscribe = () => void;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface NetworkState {
  isOnline: boolean;
  isCellular: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

type ServerEvents = Schemas["ServerEvents"];
export type ClientEventPayloads = Schemas["ClientEventPayloads"];
export type ClientEventReplies = Schemas["ClientEventReplies"];

export interface SocketEvents extends ServerEvents {
  connected: undefined;
  disconnected: undefined;
  /** This event precedes a `connected` that results from the backoff and not from `connect`. */
  reconnecting: undefined;
  /** A connection attempt failed, with the server's error or a network error. */
  connectionFailed: ApiError;
}

export interface RealtimeSocket {
  /** Connects unless connected, and reconnects with backoff until `disconnect`. */
  connect(token: string): void;
  disconnect(): void;
  subscribe<Name extends keyof SocketEvents>(
    eventName: Name,
    listener: (payload: SocketEvents[Name]) => void,
  ): Unsubscribe;
  /** Rejects with an `ApiError`: a network error if disconnected or not acknowledged in time. */
  emit<Name extends keyof ClientEventPayloads>(
    eventName: Name,
    payload: ClientEventPayloads[Name],
  ): Promise<ClientEventReplies[Name]>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Locator {
  /** Asks for permission. Resolves with null if it is denied or no position is available. */
  requestPosition(): Promise<Coordinates | null>;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:mm, according to `mode`. */
  value: string;
  minimumDate?: string;
  label: string;
  doneLabel: string;
  onChange: (value: string) => void;
}

export interface PlatformAdapters {
  apiUrl: string;
  httpClient: AxiosInstance;
  socket: RealtimeSocket;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  locator: Locator;
  /** An invisible control that covers its parent and opens the system's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Deletes cached videos, images and recordings. */
  clearMediaCache: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
