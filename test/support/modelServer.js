import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { sampleReply } from '../../dev/server/sampleReply.js';

export const goodReply = (photoCount = 5) =>
  sampleReply({ photos: Array(photoCount).fill(), today: '2027-01-08' });

export const completion = (
  content = JSON.stringify(goodReply()),
  { finishReason = 'stop', promptTokens = 30_000 } = {},
) => ({
  body: {
    choices: [{ finish_reason: finishReason, message: { content } }],
    usage: { prompt_tokens: promptTokens },
  },
});

/** A chat-completions server on loopback. `answer` gives {status, headers, body}. */
export const startModelServer = async () => {
  const model = { requests: [], answer: () => completion() };
  const http = createServer(async (request, response) => {
    model.requests.push({
      url: request.url,
      headers: request.headers,
      body: await json(request),
    });
    const {
      status = 200,
      headers,
      body = {},
    } = await model.answer(model.requests.length);
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');

  return Object.assign(model, {
    url: `http://127.0.0.1:${http.address().port}/v1`,
    close: () => http.close().closeAllConnections(),
  });
};
