import { createHmac, randomUUID } from 'node:crypto';

interface PullOptions {
  number: number;
  host?: string;
  repository?: string;
  author?: string;
  title?: string;
  isPrivate?: boolean;
  ownerVisibility?: string;
}

/** The fields that GitHub, Gitea and Forgejo share in a "pull request opened" webhook. */
export function openedPayload({
  number,
  host = 'https://git.example.org',
  repository = 'acme/api',
  author = 'contributor',
  title = 'Retry failed uploads',
  isPrivate = false,
  ownerVisibility,
}: PullOptions) {
  const [owner, name] = repository.split('/');
  return {
    action: 'opened',
    number,
    pull_request: { id: 9000 + number, number, title, body: '', user: { login: author } },
    repository: {
      name,
      html_url: `${host}/${repository}`,
      private: isPrivate,
      owner: { login: owner, visibility: ownerVisibility },
    },
  };
}

export const hmac = (secret: string, body: string) => createHmac('sha256', secret).update(body).digest('hex');

export function githubHeaders(secret: string, body: string, event = 'pull_request') {
  return {
    'Content-Type': 'application/json',
    'X-GitHub-Event': event,
    'X-GitHub-Delivery': randomUUID(),
    'X-Hub-Signature-256': `sha256=${hmac(secret, body)}`,
  };
}

export async function postWebhook(relayUrl: string, body: string, headers: Record<string, string>) {
  const reply = await fetch(`${relayUrl}/webhook`, { method: 'POST', headers, body });
  return { status: reply.status, body: await reply.json() };
}

export function announce(relayUrl: string, secret: string, pull: PullOptions) {
  const body = JSON.stringify(openedPayload(pull));
  return postWebhook(relayUrl, body, githubHeaders(secret, body));
}
