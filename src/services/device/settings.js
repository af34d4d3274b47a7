const HTTPS_ADDRESS = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;
const CLIENT_ID = /^[\w-]+\.apps\.googleusercontent\.com$/;

/**
 * The "settings" of app.json, checked. Native builds run this too, through
 * settingsCommand.js, so that a wrong value stops the build.
 */
export const readSettings = (settings, platform) => {
  const problems = [
    !HTTPS_ADDRESS.test(settings.serverUrl) &&
      'serverUrl must be an https:// address',
    !CLIENT_ID.test(settings.googleWebClientId) &&
      'googleWebClientId must be a Google client id',
    platform === 'ios' &&
      !CLIENT_ID.test(settings.googleIosClientId) &&
      'googleIosClientId must be a Google client id',
  ].filter(Boolean);
  if (problems.length > 0) {
    throw new Error(`In app.json, ${problems.join('; ')}. See docs/phones.md.`);
  }
  return { ...settings, serverUrl: settings.serverUrl.replace(/\/+$/, '') };
};
