const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RUNTIME = 'com.google.android.datatransport.runtime';

// With no backend to discover, the library drops each event instead of storing it for upload.
const ENTRIES = {
  service: [
    `${RUNTIME}.backends.TransportBackendDiscovery`,
    `${RUNTIME}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${RUNTIME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/** Has the manifest merger remove the data transport library through which ML Kit uploads usage metrics. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, names] of Object.entries(ENTRIES)) {
      application[tag] = [
        ...(application[tag] ?? []).filter((entry) => !names.includes(entry.$['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });
