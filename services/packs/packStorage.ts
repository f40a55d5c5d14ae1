import type { SqlConnection } from "../../database/sqlConnection";
import type { PackDescriptor } from "../../domain/packMetadata";

/** The pack directory. Every `fileName` is relative to it. */
export type PackStorage = {
  bundledPack: Pick<PackDescriptor, "version" | "sizeBytes">;
  copyBundledPack(fileName: string): Promise<void>;
  /** Creates the directory when it is missing. */
  listFiles(): Promise<string[]>;
  /** Resolves to 0 when the file is missing. */
  getFileSize(fileName: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  createEmptyFile(fileName: string): Promise<void>;
  /** Atomic. `newFileName` must not exist. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  calculateSha256(fileName: string): Promise<ArrayBuffer>;
  openDatabase(fileName: string): Promise<SqlConnection>;
};
