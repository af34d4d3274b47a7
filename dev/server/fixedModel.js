import { setTimeout as sleep } from 'node:timers/promises';
import { parseReplyText } from '../../server/analysis/reply.js';
import { sampleReply } from './sampleReply.js';

const SLOW_MS = 25_000;

const REPLIES = {
  valid: reply => reply,
  'invalid-json': reply => parseReplyText(JSON.stringify(reply).slice(0, 80)),
  'bad-range': reply => ({
    ...reply,
    value: { ...reply.value, valueLow: 450000 },
  }),
  'missing-sections': reply => ({
    ...reply,
    monthlyRent: null,
    daysOnMarket: null,
    valuePoints: null,
    hazards: null,
    schools: null,
    comparables: null,
    yoyChangePct: null,
    marketSummary: null,
    renovationItems: null,
  }),
  slow: (reply, signal) => sleep(SLOW_MS, reply, { signal }),
};

/** Stands in for the vision model. Set `reply` to choose what it answers. */
export const createFixedModel = () => ({
  name: 'sample-model',
  reply: 'valid',
  async analyze(subject, signal) {
    return REPLIES[this.reply](sampleReply(subject), signal);
  },
});
