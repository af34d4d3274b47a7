import { z } from 'zod';

const setting = description => z.string(`not set: give ${description}`);
const address = (protocol, description) =>
  setting(description).pipe(
    z.url({ protocol, error: `must be ${description}` }),
  );
const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const withoutEndSlash = url => url.replace(/\/+$/, '');
const list = text => text.split(/[\s,;]+/).filter(Boolean);

const DATABASE = {
  DATABASE_URL: setting(
    "PostgreSQL's address, postgres://user:password@host/name",
  ),
};

const MODEL = {
  MODEL_URL: address(
    /^https?$/,
    "the model server's base address, such as http://localhost:8000/v1",
  ).transform(withoutEndSlash),
  MODEL_NAME: setting('the name of a vision model on that server'),
  MODEL_API_KEY: z.string().optional(),
};

const TUNING = {
  MODEL_TIMEOUT_S: wholeNumber(1, 7200).default(300),
  PORT: wholeNumber(0, 65535).default(4000),
};

const SERVER = {
  STORAGE_DIR: setting('the folder that holds the photos'),
  PUBLIC_URL: address(
    /^https?$/,
    'the address at which lenders reach this server',
  ).transform(withoutEndSlash),
  GOOGLE_CLIENT_IDS: setting("the app's Google client ids, separated by commas")
    .transform(list)
    .refine(ids => ids.length > 0, 'must hold at least one client id'),
  SMTP_URL: address(
    /^smtps?$/,
    "the mail server's address, such as smtps://user:password@host",
  ),
  MAIL_FROM: setting('the address that e-mails come from').pipe(
    z.email('must be a bare e-mail address'),
  ),
  HOST: z.string().default('127.0.0.1'),
  TRUSTED_PROXIES: z.string().transform(list).default(['loopback']),
};

const read = shape => {
  const given = Object.entries(process.env).filter(([, value]) => value.trim());
  const { data, error } = z.object(shape).safeParse(Object.fromEntries(given));
  if (data) return data;
  const lines = error.issues.map(
    ({ path, message }) => `  ${path[0]} ${message}`,
  );
  throw new Error(['Check these settings:', ...lines].join('\n'));
};

export const readDatabaseUrl = () => read(DATABASE).DATABASE_URL;
export const readModelSettings = () => read(MODEL);
export const readTuning = () => read(TUNING);
export const readSettings = () =>
  read({ ...DATABASE, ...SERVER, ...MODEL, ...TUNING });
