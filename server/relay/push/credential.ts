// Both providers' credentials last an hour, and APNs refuses one renewed within 20 minutes.
const LIFETIME_MS = 45 * 60_000;

/** Shares one short-lived credential among all pushes, and renews it once when a reply calls it expired. */
export function sharedCredential(create: () => Promise<string>) {
  let current: { value: Promise<string>; expiresAt: number } | undefined;

  async function attempt<Reply>(
    send: (value: string) => Promise<Reply>,
    isExpired: (reply: Reply) => boolean,
  ) {
    if (!current || current.expiresAt <= Date.now()) {
      current = { value: create(), expiresAt: Date.now() + LIFETIME_MS };
    }
    // Only this one is given up below: another push may have renewed `current` by then.
    const used = current;
    const value = await used.value.catch((error: unknown) => {
      used.expiresAt = 0;
      throw error;
    });
    const reply = await send(value);
    if (isExpired(reply)) used.expiresAt = 0;
    return reply;
  }

  const withCredential: typeof attempt = async (send, isExpired) => {
    const reply = await attempt(send, isExpired);
    return isExpired(reply) ? attempt(send, isExpired) : reply;
  };
  return withCredential;
}
