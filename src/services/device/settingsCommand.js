// Run by Gradle and Xcode: node settingsCommand.js android|ios APP_JSON
// Fails on a wrong setting. For iOS it prints Google's URL scheme.
import { readFileSync } from 'node:fs';
import { readSettings } from './settings.js';

const [platform, appJson] = process.argv.slice(2);

try {
  const { settings } = JSON.parse(readFileSync(appJson, 'utf8'));
  const { googleIosClientId } = readSettings(settings, platform);
  if (platform === 'ios') {
    process.stdout.write(googleIosClientId.split('.').reverse().join('.'));
  }
} catch (error) {
  // Xcode lists a line that starts this way among the build's errors.
  process.stderr.write(`error: ${error.message}\n`);
  process.exitCode = 1;
}
