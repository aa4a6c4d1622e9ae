import { availableParallelism } from 'node:os';
import { z } from 'zod';

// One photo gains little from more processes, and each costs memory.
const MAX_DEFAULT_PROCESS_COUNT = 4;

const countSchema = z.coerce.number().int().min(1);

const originSchema = z
  .string()
  .refine((value) => URL.parse(value)?.origin === value, 'expected an origin such as https://example.com');

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected an IP address or CIDR range',
);

function defineListSchema(entrySchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((value) => value.split(',').map((entry) => entry.trim()))
    .pipe(z.array(entrySchema))
    .default([]);
}

const settingsSchema = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'expected an IP address or host name')
    .default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  ALLOWED_ORIGINS: defineListSchema(originSchema),
  TRUSTED_PROXIES: defineListSchema(proxyAddressSchema),
  RATE_LIMIT_PER_MINUTE: countSchema.default(30),
  OCR_PROCESS_COUNT: countSchema.default(Math.min(availableParallelism(), MAX_DEFAULT_PROCESS_COUNT)),
  SPEECH_DECODER_COUNT: countSchema.default(2),
  VOSK_URL: z.url({ protocol: /^wss?$/, error: 'expected a ws:// or wss:// URL' }).optional(),
  // Fastify's debug and trace levels can log request bytes, so they are not offered.
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Validates the environment variables. An empty variable counts as unset. */
export function parseSettings(env: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}=${env[name]}: ${message}`;
  });
  throw new Error(`Invalid settings:\n${problems.join('\n')}`);
}
