import axios from 'axios';

const UNREACHABLE =
  'Gablewise could not be reached. Check your connection and try again.';
const QUIET_MS = 15_000;

const toApiError = ({ response }) => {
  const { code, message = UNREACHABLE } = response?.data?.error ?? {};
  // A reply without our code came from something in between, such as a proxy.
  const isTemporary = !code || response.status >= 500;
  return Object.assign(new Error(message), { code, isTemporary });
};

/**
 * The base of every call. It rejects with {message, code, isTemporary}, and
 * gives up once nothing has moved for `quietMs`, since phones never do.
 */
export const createApiClient = ({ serverUrl, token, onUnauthorized }) => {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const server = axios.create({ baseURL: serverUrl, headers });

  const request = async (
    method,
    url,
    { quietMs = QUIET_MS, signal, onProgress, ...config } = {},
  ) => {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, quietMs);
    const onUploadProgress = ({ progress }) => {
      // Progress is throttled, so its last report can follow the reply.
      if (timer === null) return;
      clearTimeout(timer);
      timer = setTimeout(abort, quietMs);
      onProgress(progress ?? 0);
    };
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);

    try {
      const response = await server.request({
        ...config,
        ...(onProgress && { onUploadProgress }),
        method,
        url,
        signal: controller.signal,
      });
      return response.data;
    } catch (error) {
      if (error.response?.status === 401) onUnauthorized?.();
      throw toApiError(error);
    } finally {
      clearTimeout(timer);
      timer = null;
      signal?.removeEventListener('abort', abort);
    }
  };

  return { request, serverUrl, headers };
};
