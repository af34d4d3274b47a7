import {
  GoogleSignin,
  isSuccessResponse,
  statusCodes,
} from '@react-native-google-signin/google-signin';

const FAILED = 'Google sign-in failed. Check your connection and try again.';
const NO_PLAY_SERVICES = 'Install or update Google Play services to sign in.';

export const createGoogleSignIn = clientIds => {
  // Never fails: our own session does not depend on Google's.
  const signOut = async () => {
    GoogleSignin.configure(clientIds);
    await GoogleSignin.signOut().catch(() => {});
  };

  const askForIdToken = async () => {
    await GoogleSignin.hasPlayServices();
    // Otherwise Android reuses the last account, even one our server refused.
    await signOut();
    const response = await GoogleSignin.signIn();
    if (!isSuccessResponse(response)) {
      return null;
    }
    if (!response.data.idToken) {
      throw new Error('Google sent no ID token: check googleWebClientId.');
    }
    return response.data.idToken;
  };

  const signIn = () =>
    askForIdToken().catch(cause => {
      const noServices = cause.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE;
      throw new Error(noServices ? NO_PLAY_SERVICES : FAILED, { cause });
    });

  return { signIn, signOut };
};
