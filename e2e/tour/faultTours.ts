import { enterSampleProfile, importSampleProfiles, type Tour } from "./tour";

/** Overwrites all of the French pack but its first pages, which hold the metadata. */
async function corruptFrenchPack() {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle("packs");
  const fileNames = await Array.fromAsync(directory.keys());
  const handle = await directory.getFileHandle(
    fileNames.find((name) => name.startsWith("french")) ?? ""
  );
  const position = 300_000;
  const data = new Uint8Array((await handle.getFile()).size - position);
  const stream = await handle.createWritable({ keepExistingData: true });
  await stream.write({ type: "write", position, data });
  await stream.close();
}

export const DAMAGED_PACK_TOUR: Tour = {
  name: "a damaged pack",
  run: async (context) => {
    const { app, visitScreen } = context;
    await importSampleProfiles(context, []);
    await app.page.evaluate(corruptFrenchPack);
    await app.page.reload();
    await app.press(/^Camille/);
    await visitScreen("pack-damaged", /est illisible/);
    await app.press("Réinstaller");
    await visitScreen("pack-reinstalled", "Trop facile");
  },
};

export const FAILURE_TOUR: Tour = {
  name: "a failed launch and a crash",
  expectedError: /Injected crash/,
  run: async (context) => {
    const { app, visitScreen } = context;
    await enterSampleProfile(context, "Camille");
    await app.page.evaluate(() => {
      crypto.randomUUID = () => {
        throw new Error("Injected crash");
      };
    });
    await app.openTab("Quiz");
    await app.press("Commencer");
    await visitScreen("crash", /a rencontré un problème/);

    await app.page.route(/\.wasm/, () => undefined);
    await app.page.goto("/");
    await app.getControl("Chargement", "progressbar").waitFor();
    await visitScreen("loading");

    // Without a worker, SQLite cannot open the user database.
    await app.page.addInitScript(() => Object.assign(window, { Worker: undefined }));
    await app.page.reload();
    await visitScreen("startup-failed", /n’ont pas pu être ouvertes/);
  },
};
