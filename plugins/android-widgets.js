const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

/** The shortest period that Android honours. */
const REDRAW_MS = 30 * 60_000;

const OPEN_ON_TAP = ` {
  override fun onReceive(context: android.content.Context, intent: android.content.Intent) {
    val link = intent.getStringExtra("expo.modules.widgets.extra.TARGET")
      ?: return super.onReceive(context, intent)
    context.startActivity(
      android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse(link))
        .setClass(context, MainActivity::class.java)
        .addFlags(android.content.Intent.FLAG_ACTIVITY_NEW_TASK)
    )
  }
}
`;

const editEach = (folder, suffix, edit) => {
  for (const name of readdirSync(folder).filter((file) =>
    file.endsWith(suffix),
  )) {
    const file = path.join(folder, name);
    writeFileSync(file, edit(readFileSync(file, 'utf8')));
  }
};

/** As expo-widgets generates them, Android's widgets never redraw by themselves and cannot open the app. */
module.exports = (config) =>
  withFinalizedMod(config, [
    'android',
    (mod) => {
      const main = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src/main',
      );
      editEach(path.join(main, 'res/xml'), '_info.xml', (xml) =>
        xml.replace(
          'updatePeriodMillis="0"',
          `updatePeriodMillis="${REDRAW_MS}"`,
        ),
      );
      editEach(
        path.join(main, 'java', ...mod.android.package.split('.')),
        'Provider.kt',
        (kotlin) =>
          kotlin.replace(/(?<=AppWidgetProvider\("\w+"\))\s*$/, OPEN_ON_TAP),
      );
      return mod;
    },
  ]);
