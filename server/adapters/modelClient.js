import { setTimeout as sleep } from 'node:timers/promises';
import { mapValues } from '@gablewise/core/fields';
import axios from 'axios';
import { AnalysisFailure } from '../analysis/failures.js';
import { INSTRUCTIONS, describeProperty } from '../analysis/prompt.js';
import { REPLY_JSON_SCHEMA, parseReplyText } from '../analysis/reply.js';

const ATTEMPTS = 6;
const BUSY_STATUSES = [408, 429, 502, 503, 504];
const MAX_REPLY_TOKENS = 8000;
const MAX_REPLY_BYTES = 2 * 1024 * 1024;

// Ollama drops the oldest parts first, so the address comes after the photos.
const buildRequest = (model, { photos, ...subject }) => ({
  model,
  temperature: 0.2,
  max_tokens: MAX_REPLY_TOKENS,
  response_format: {
    type: 'json_schema',
    json_schema: {
      name: 'property_report',
      strict: true,
      schema: REPLY_JSON_SCHEMA,
    },
  },
  messages: [
    { role: 'system', content: INSTRUCTIONS },
    {
      role: 'user',
      content: [
        ...photos.flatMap(({ jpeg }, index) => [
          { type: 'text', text: `Photo ${index + 1} of ${photos.length}:` },
          {
            type: 'image_url',
            image_url: {
              url: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
            },
          },
        ]),
        { type: 'text', text: describeProperty(subject) },
      ],
    },
  ],
});

// Below what common vision models spend, so a smaller count means lost photos.
const fewestPromptTokens = photos =>
  photos.reduce(
    (sum, { width, height }) => sum + Math.min(250, (width * height) / 1200),
    INSTRUCTIONS.length / 8,
  );

const waitMs = (response, attempt) => {
  const header = response?.headers['retry-after'];
  const askedMs = /^\d+$/.test(header)
    ? header * 1000
    : Date.parse(header) - Date.now();
  return Math.min(askedMs > 0 ? askedMs : 500 * 2 ** attempt, 3_600_000);
};

const refusalOf = ({ status, data }) => {
  const complaint = JSON.stringify(data);
  if (
    status === 413 ||
    (status === 400 && /context|too long|at most \d+ image/i.test(complaint))
  ) {
    return new AnalysisFailure('too_many_photos', `HTTP ${status}`);
  }
  return new AnalysisFailure('refused', `HTTP ${status}`);
};

const readCompletion = (completion, photos) => {
  const choice = completion?.choices?.[0];
  if (completion?.usage?.prompt_tokens < fewestPromptTokens(photos)) {
    throw new AnalysisFailure('too_many_photos', 'too few prompt tokens');
  }
  if (choice?.finish_reason !== 'stop') {
    throw new AnalysisFailure(choice ? 'cut_off' : 'unreadable');
  }
  const reply = parseReplyText(choice.message?.content);
  // Sales or schools that a model volunteers are invented: keep what was asked.
  return mapValues(REPLY_JSON_SCHEMA.properties, (_, key) => reply?.[key]);
};

/** The analysis interface, over the chat-completions protocol. */
export const createModelClient = ({ MODEL_URL, MODEL_NAME, MODEL_API_KEY }) => {
  // Not fetch, which gives up after 300 s whatever its signal says.
  const server = axios.create({
    baseURL: MODEL_URL,
    headers: MODEL_API_KEY ? { Authorization: `Bearer ${MODEL_API_KEY}` } : {},
    maxRedirects: 0,
    maxContentLength: MAX_REPLY_BYTES,
  });

  const complete = async (body, signal) => {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return (await server.post('/chat/completions', body, { signal })).data;
      } catch ({ response, code }) {
        signal.throwIfAborted();
        if (response?.status >= 300 && !BUSY_STATUSES.includes(response.status))
          throw refusalOf(response);
        if (attempt === ATTEMPTS) {
          throw new AnalysisFailure(
            'unavailable',
            response ? `HTTP ${response.status}` : code,
          );
        }
        await sleep(waitMs(response, attempt), null, { signal });
      }
    }
  };

  return {
    name: MODEL_NAME,
    analyze: async (subject, signal) =>
      readCompletion(
        await complete(buildRequest(MODEL_NAME, subject), signal),
        subject.photos,
      ),
  };
};
