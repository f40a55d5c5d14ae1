import type { ComponentType } from "react";

import type { SqlConnection } from "../database/sqlConnection";
import type { PackApi } from "./api/packApi";
import type { PackStorage } from "./packs/packStorage";

export type NetworkStatus = {
  isOnline(): Promise<boolean>;
  /** Calls `listener` whenever the device comes online, until the returned function is called. */
  addOnlineListener(listener: () => void): () => void;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

/** A question asked before a destructive step. */
export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
};

export type HapticFeedback = "selection" | "success" | "error";

export type PickedFile = { sizeBytes: number; readText(): Promise<string> };

export type FileSharing = {
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

/** Everything that the app needs from the device. The entry point builds it. */
export type AppServices = {
  openUserDatabase: () => Promise<SqlConnection>;
  packStorage: PackStorage;
  packApi: PackApi;
  network: NetworkStatus;
  keyValueStorage: KeyValueStorage;
  fileSharing: FileSharing;
  getNow: () => Date;
  createUuid: () => string;
  /** The device's preferred languages, as ISO 639 codes, the most preferred first. */
  listDeviceLanguages: () => string[];
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  playHaptic: (feedback: HapticFeedback) => void;
  TabLayout: ComponentType;
};
