import type { Pool, QueryResultRow } from 'pg';
import { Refusal } from '../shared/app';
import type { OpenedPull } from './opened-pull';
import type { Device } from './push/provider';

export const DELIVER_TASK = 'deliver';
// The queue waits e^n seconds after attempt n, six hours at most, so these span about a day.
const MAX_ATTEMPTS = 13;

/** A job holds only ids, so that the queue's rows and messages never show a device token. */
export interface DeliveryJob {
  eventId: string;
  deviceId: number;
}

export type Store = ReturnType<typeof createStore>;

export function createStore(pool: Pool) {
  async function query<Row extends QueryResultRow>(text: string, values: unknown[] = []) {
    try {
      return (await pool.query<Row>(text, values)).rows;
    } catch (cause) {
      throw new Refusal(503, 'database_down', 'The relay cannot use its database.', { cause });
    }
  }

  return {
    check: () => query('select 1'),

    register: ({ platform, token }: Device, keyDigest: string) =>
      query(
        `insert into devices (platform, token, key_digest) values ($1, $2, $3)
         on conflict (platform, token) do update set key_digest = $3, registered_at = now()`,
        [platform, token, keyDigest],
      ),

    unregister: ({ platform, token }: Device, keyDigest: string) =>
      query('delete from devices where platform = $1 and token = $2 and key_digest = $3', [
        platform,
        token,
        keyDigest,
      ]),

    /**
     * Saves the event and queues a push for each device of these keys, all or nothing.
     * Gives the number of pushes, or null for an event that is already known.
     */
    async announce(pull: OpenedPull, keyDigests: string[]) {
      const [saved] = await query<{ pushes: number }>(
        `with event as (
           insert into events (id, host, owner, repo, number, author, title)
           values ($1, $2, $3, $4, $5, $6, $7)
           on conflict do nothing
           returning id
         )
         select (
           select count(graphile_worker.add_job(
             '${DELIVER_TASK}',
             json_build_object('eventId', event.id, 'deviceId', devices.id),
             max_attempts => ${MAX_ATTEMPTS}
           ))
           from devices where key_digest = any($8)
         ) as pushes
         from event`,
        [pull.id, pull.host, pull.owner, pull.repo, pull.number, pull.author, pull.title, keyDigests],
      );
      return saved?.pushes ?? null;
    },

    /** Undefined once the device or the event is gone. */
    async readDelivery({ eventId, deviceId }: DeliveryJob) {
      const [delivery] = await query<Device & { keyDigest: string; pull: OpenedPull }>(
        `select platform, token, key_digest as "keyDigest", to_json(events) as pull
         from events, devices where events.id = $1 and devices.id = $2`,
        [eventId, deviceId],
      );
      return delivery;
    },

    /** Frees the jobs of instances that died, which the queue by itself would leave locked for four hours. */
    takeOverStalledJobs: (seconds: number) =>
      query(
        `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
         from graphile_worker.jobs where locked_at < now() - make_interval(secs => $1)`,
        [seconds],
      ),

    /** Devices of a removed key are kept as long as events, so a slip in the settings can be undone. */
    async prune(days: number, keyDigests: string[]) {
      await query('delete from events where received_at < now() - make_interval(days => $1)', [days]);
      await query(
        'delete from devices where registered_at < now() - make_interval(days => $1) and key_digest <> all($2)',
        [days, keyDigests],
      );
      await query(
        `select from graphile_worker.complete_jobs(array(
           select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
         ))`,
      );
    },
  };
}
