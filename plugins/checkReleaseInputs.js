const Database = require("better-sqlite3");

/**
 * Throws unless a release would ship the full French pack and reach its server over HTTPS.
 *
 * @param {string | undefined} serverUrl
 * @param {string} packFile
 * @returns {void}
 */
function checkReleaseInputs(serverUrl, packFile) {
  if (!serverUrl?.startsWith("https://")) {
    throw new Error(`A release needs an HTTPS PACK_SERVER_URL, received ${serverUrl}`);
  }
  const database = new Database(packFile, { readonly: true });
  const dataset = database.prepare("SELECT details ->> 'dataset' FROM metadata").pluck().get();
  database.close();
  if (dataset !== "full") {
    throw new Error(
      `A release needs dataset=full, but ${packFile} has dataset=${dataset}. Run: npm run content -- build --dataset full`
    );
  }
}

module.exports = { checkReleaseInputs };
