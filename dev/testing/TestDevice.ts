import { mkdtempSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { NativeTabLayout } from "../../components/navigation/NativeTabLayout";
import { createNodeConnection } from "../../content/pack/nodeConnection";
import { insertProfile } from "../../database/user/profiles";
import type { ProfileScope } from "../../database/user/profileScope";
import { createUserDatabase } from "../../database/user/userDatabase";
import { DICT_IDS, type DictId } from "../../domain/dictionary";
import type { Profile } from "../../domain/profile";
import type {
  AppServices,
  Confirmation,
  HapticFeedback,
  PickedFile,
} from "../../services/appServices";
import { createPackInstaller } from "../../services/packs/packInstaller";
import type { BuiltPack } from "../node/buildTinyPack";
import { createFakeNetworkStatus } from "../node/fakeNetworkStatus";
import { FakePackApi } from "../node/FakePackApi";
import { createMemoryKeyValueStorage } from "../node/memoryKeyValueStorage";
import { createNodePackStorage, type NodePackStorage } from "../node/nodePackStorage";
import { SAMPLE_NOW, SAMPLE_PROFILE } from "../node/sampleBackup";
import { createTemporaryDirectory } from "../node/temporaryDirectory";
import { getBasePack } from "./basePacks";

export const TEST_DIRECTORY = createTemporaryDirectory();

/** A phone whose storage outlives the app's launches. Its server publishes the base packs. */
export class TestDevice implements AppServices {
  now = SAMPLE_NOW;
  languages = ["en"];
  /** The answer to every confirmation dialog. */
  shouldConfirm = true;
  /** The result of the file picker. */
  pickedFile: PickedFile | null = null;

  readonly confirmations: Confirmation[] = [];
  readonly haptics: HapticFeedback[] = [];
  readonly sharedFiles: { fileName: string; text: string }[] = [];

  readonly database = new Database(":memory:");
  readonly packDirectory = mkdtempSync(path.join(TEST_DIRECTORY, "packs-"));
  readonly packStorage: NodePackStorage;
  readonly packApi = new FakePackApi(this.packDirectory);
  readonly network = createFakeNetworkStatus();
  readonly keyValueStorage = createMemoryKeyValueStorage();
  readonly TabLayout = NativeTabLayout;
  private uuidCount = 0;

  constructor(bundledPack: BuiltPack = getBasePack("french")) {
    this.packStorage = createNodePackStorage(this.packDirectory, bundledPack);
    [...DICT_IDS.map(getBasePack), bundledPack].forEach((pack) => this.packApi.publishPack(pack));
  }

  openUserDatabase: AppServices["openUserDatabase"] = async () =>
    createNodeConnection(this.database);
  getNow = (): Date => this.now;
  listDeviceLanguages = (): string[] => this.languages;
  playHaptic = (feedback: HapticFeedback): void => void this.haptics.push(feedback);

  /** Sequential, because UUIDs seed the feed and the quizzes. */
  createUuid = (): string =>
    `00000000-0000-4000-9000-${String(++this.uuidCount).padStart(12, "0")}`;

  requestConfirmation = async (confirmation: Confirmation): Promise<boolean> => {
    this.confirmations.push(confirmation);
    return this.shouldConfirm;
  };

  fileSharing: AppServices["fileSharing"] = {
    shareJsonFile: async (fileName, text) => void this.sharedFiles.push({ fileName, text }),
    pickFile: async () => this.pickedFile,
  };

  /** Reads or writes the records of a profile without going through the app. */
  async runProfileTask<Result>(
    task: (scope: ProfileScope) => Promise<Result>,
    profileId = SAMPLE_PROFILE.id
  ): Promise<Result> {
    const userDatabase = await createUserDatabase(await this.openUserDatabase());
    return userDatabase.read((connection) => task({ connection, profileId, now: this.now }));
  }

  async addProfile(overrides: Partial<Profile> = {}): Promise<void> {
    await this.runProfileTask(({ connection }) =>
      insertProfile(connection, { ...SAMPLE_PROFILE, ...overrides })
    );
  }

  async installPacks(dictIds: DictId[]): Promise<void> {
    const userDatabase = await createUserDatabase(await this.openUserDatabase());
    const installer = await createPackInstaller(this, userDatabase);
    await Promise.all(dictIds.map(installer.downloadPack));
    this.packApi.calls.length = 0;
  }

  /** While the user database is read-only, every write fails, as on a full disk. */
  setDatabaseReadOnly(isReadOnly: boolean): void {
    this.database.pragma(`query_only = ${isReadOnly}`);
  }
}
