import App from '../App';
import PromptHost from './prompts/PromptHost';
import { createTestSignIn } from './prompts/testSignIn';

/** The real App on the given services, with the test logins. */
export const createDevApp = deviceServices => {
  const services = {
    ...deviceServices,
    googleSignIn: createTestSignIn(deviceServices.serverUrl),
  };
  return () => (
    <>
      <App services={services} />
      <PromptHost />
    </>
  );
};
