import { makeSecret, startService } from './process';

interface LogStackOptions {
  /** The git server's database, such as `sqlite:/path/to/gitea.db`. */
  databaseUrl: string;
  logDirectory: string;
  repositories?: string[];
}

export type LogStack = Awaited<ReturnType<typeof startLogStack>>;

/** The real helper behind the real proxy. `url` and `key` are what a phone is given. */
export async function startLogStack({ databaseUrl, logDirectory, repositories = ['*'] }: LogStackOptions) {
  const key = makeSecret();
  const helperSecret = makeSecret();
  const helper = await startService('log-helper', {
    DATABASE_URL: databaseUrl,
    LOG_DIRECTORY: logDirectory,
    LOG_HELPER_SECRET: helperSecret,
  });
  const proxy = await startService('log-proxy', {
    LOG_PROXY_KEYS: JSON.stringify([{ name: 'phone', key, repositories }]),
    LOG_HELPER_URL: helper.url,
    LOG_HELPER_SECRET: helperSecret,
  });
  return {
    url: proxy.url,
    key,
    proxy,
    helper,
    helperSecret,
    async stop() {
      await Promise.all([proxy.stop(), helper.stop()]);
    },
  };
}

export const stepsOf = (reply: Response) => JSON.parse(decodeURIComponent(reply.headers.get('X-Log-Steps')!));
