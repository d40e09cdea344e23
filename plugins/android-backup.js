const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

// Once anything is included, everything else is left out, such as SecureStore's file with the
// coordinates. expo-secure-store's own rules would leave out AsyncStorage too.
const ASYNC_STORAGE = '<include domain="database" path="RKStorage"/>';

const RULES = {
  // Up to Android 11.
  fullBackupContent: [
    'backup_rules',
    `<full-backup-content>${ASYNC_STORAGE}</full-backup-content>`,
  ],
  dataExtractionRules: [
    'data_extraction_rules',
    `<data-extraction-rules>
  <cloud-backup>${ASYNC_STORAGE}</cloud-backup>
  <device-transfer>${ASYNC_STORAGE}</device-transfer>
</data-extraction-rules>`,
  ],
};

const writeRules = (config) => {
  const folder = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  mkdirSync(folder, { recursive: true });
  for (const [name, xml] of Object.values(RULES))
    writeFileSync(
      path.join(folder, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  return config;
};

const nameRules = (config) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  for (const [attribute, [name]] of Object.entries(RULES))
    application.$[`android:${attribute}`] = `@xml/${name}`;
  return config;
};

/** Backs up AsyncStorage and nothing else. */
module.exports = (config) =>
  withAndroidManifest(
    withDangerousMod(config, ['android', writeRules]),
    nameRules,
  );
