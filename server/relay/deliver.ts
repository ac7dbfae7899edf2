import type { Task } from 'graphile-worker';
import { log, reasonOf } from '../shared/log';
import { audienceOf } from './audience';
import type { OpenedPull } from './opened-pull';
import type { Providers, Push } from './push/provider';
import type { RelayKey } from './settings';
import type { DeliveryJob, Store } from './store';

/** Sends one event to one device. The queue tries again when it throws. */
export function createDeliverTask(store: Store, providers: Providers, keys: RelayKey[]): Task {
  return async (payload) => {
    const job = payload as DeliveryJob;
    const delivery = await store.readDelivery(job);
    // Asked again, because the key may have been removed or narrowed while the job waited.
    if (!delivery || !audienceOf(delivery.pull, keys).includes(delivery.keyDigest)) return;

    const { platform, token, keyDigest, pull } = delivery;
    const send = providers[platform];
    if (!send) throw new Error(`This instance has no push key for ${platform}`);
    const outcome = await send(token, pushFor(pull)).catch((error: unknown) => {
      // The queue records only the message, and that of a failed fetch says nothing without its cause.
      throw new Error(reasonOf(error));
    });

    if (outcome.kind === 'sent') return;
    const fields = { platform, device: job.deviceId, reason: outcome.reason };
    if (outcome.kind === 'deadToken') {
      await store.unregister({ platform, token }, keyDigest);
      log.info('Dropped a device whose token is dead', fields);
    } else {
      log.error("A push was refused; check that the push key belongs to the app's build", fields);
    }
  };
}

function pushFor({ id, host, owner, repo, number, title }: OpenedPull): Push {
  return {
    id,
    title: `${owner}/${repo} #${number}`,
    text: title ?? 'Pull request opened',
    data: { host, owner, repo, number },
  };
}
