import { createHmac, timingSafeEqual } from 'node:crypto';
import type { HonoRequest } from 'hono';
import { Refusal } from '../shared/app';

const FORM_START = 'payload=';

/** The event name and JSON text of a webhook from GitHub, Gitea or Forgejo, once its signature holds. */
export async function readSignedWebhook(request: HonoRequest, secret: string) {
  const firstHeader = (...names: string[]) => names.map((name) => request.header(name)).find(Boolean);
  const signature = firstHeader('X-Hub-Signature-256', 'X-Forgejo-Signature', 'X-Gitea-Signature');
  const digest = /^(?:sha256=)?([\da-f]{64})$/i.exec(signature ?? '')?.[1];
  if (!digest) throw new Refusal(401, 'bad_signature', 'The webhook is not signed. Give it a secret.');
  const signs = (content: Buffer | string) =>
    timingSafeEqual(createHmac('sha256', secret).update(content).digest(), Buffer.from(digest, 'hex'));

  const body = Buffer.from(await request.arrayBuffer());
  const text = body.toString();
  const formField = text.startsWith(FORM_START) ? new URLSearchParams(text).get('payload') : null;
  // GitHub signs a form as it is sent. Gitea and Forgejo sign the JSON before they wrap it in one.
  if (!signs(body) && !(formField && signs(formField))) {
    throw new Refusal(401, 'bad_signature', "The signature does not match the relay's webhook secret.");
  }
  return {
    event: firstHeader('X-Forgejo-Event', 'X-Gitea-Event', 'X-GitHub-Event'),
    json: formField ?? text,
  };
}
