const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_STATEMENT = '    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/** Since Android 13, an activity can disable its screenshot in the app switcher and still allow the user's screenshots. */
module.exports = function withHiddenRecentsScreenshot(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_STATEMENT,
      tag: 'hide-from-recents',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
