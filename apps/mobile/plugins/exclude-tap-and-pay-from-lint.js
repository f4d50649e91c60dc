const { CodeGenerator, withProjectBuildGradle } = require('expo/config-plugins');

const GRADLE_STATEMENTS = `subprojects {
  if (name == 'stripe_stripe-react-native') {
    configurations.configureEach {
      exclude group: 'com.google.android.gms', module: 'play-services-tapandpay'
    }
  }
}`;

/**
 * Android Gradle Plugin 9 resolves the transitive dependencies of a module's compileOnly libraries for lint.
 * Stripe's module thus requires Google's private SDK, which no public repository has, and a release build fails.
 * https://github.com/expo/expo/pull/49661
 */
module.exports = function withTapAndPayLintExclusion(config) {
  return withProjectBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: GRADLE_STATEMENTS,
      tag: 'exclude-tap-and-pay-from-lint',
      anchor: /^allprojects \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
