import * as v from 'valibot';

const integerSchema = v.pipe(
  v.string(),
  v.digits('must be an integer'),
  v.transform(Number),
);
const urlSchema = v.pipe(v.string(), v.url('must be a URL'));

const configSchema = v.object(
  {
    DATABASE_URL: v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    ),
    JWT_SECRET: v.pipe(
      v.string(),
      v.minLength(16, 'must have at least 16 characters'),
    ),
    PUBLIC_URL: urlSchema,
    PORT: v.optional(integerSchema, '3000'),
    HOST: v.optional(v.string(), '0.0.0.0'),
    SMTP_URL: v.optional(urlSchema),
    MAIL_FROM: v.optional(v.string()),
    TRUSTED_PROXY_COUNT: v.optional(integerSchema, '0'),
    ACCESS_TOKEN_SECONDS: v.optional(integerSchema, '900'),
    LOG_LEVEL: v.optional(
      v.picklist(['debug', 'info', 'warn', 'error', 'silent']),
      'info',
    ),
  },
  'is required',
);

export type Config = v.InferOutput<typeof configSchema>;

/** Validates `environment`. The error names each invalid variable, and never the value of a secret. */
export function loadConfig(
  environment: Record<string, string | undefined>,
): Config {
  const result = v.safeParse(configSchema, environment);
  if (!result.success) {
    const messages = result.issues.map(
      issue => `${v.getDotPath(issue)} ${issue.message}`,
    );
    throw new Error(`Invalid configuration: ${messages.join('; ')}`);
  }
  return result.output;
}
