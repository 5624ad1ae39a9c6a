// What app.json cannot say about keeping the logbook on the phone.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withMainActivity,
  withPlugins,
} = require('expo/config-plugins');

/** expo-notifications asks for push, but every reminder is local. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** The picker's camera needs this permission up to Android 9, and nothing needs it later. */
const withStorageOnlyForOldCameras = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter((permission) => permission.$['android:name'] !== name),
      {
        $: { 'android:name': name, 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' },
      },
    ];
    return mod;
  });

const HIDE_FROM_RECENTS = `
  // Android takes its picture for the app switcher before JavaScript can draw a cover.
  override fun onWindowFocusChanged(hasFocus: Boolean) {
    super.onWindowFocusChanged(hasFocus)
    val secure = android.view.WindowManager.LayoutParams.FLAG_SECURE
    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.setFlags(if (hasFocus) 0 else secure, secure)
    }
  }
`;

const withBlankRecents = (config) =>
  withMainActivity(config, (mod) => {
    if (!mod.modResults.contents.includes(HIDE_FROM_RECENTS)) {
      mod.modResults.contents = mod.modResults.contents.replace(/\}\s*$/, `${HIDE_FROM_RECENTS}}\n`);
    }
    return mod;
  });

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, allowBackup="false" no longer stops a vendor's phone-to-phone transfer. */
const withoutExtraction = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = '@xml/no_extraction';
      return mod;
    }),
    [
      'android',
      (mod) => {
        const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
        mkdirSync(folder, { recursive: true });
        writeFileSync(path.join(folder, 'no_extraction.xml'), EXTRACTION_RULES);
        return mod;
      },
    ],
  );

// Mods run last to first, so this plugin stays first in app.json to have the last word.
module.exports = (config) =>
  withPlugins(config, [withoutPush, withStorageOnlyForOldCameras, withBlankRecents, withoutExtraction]);
