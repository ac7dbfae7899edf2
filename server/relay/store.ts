import type { Pool, QueryResultRow } from 'pg';
import { Refusal } from '../shared/app';
import { batched } from './batched';
import type { OpenedPull } from './opened-pull';
import type { Device } from './push/provider';

export const DELIVER_TASK = 'deliver';
// The queue waits e^n seconds after attempt n, six hours at most, so these span about a day.
const MAX_ATTEMPTS = 13;

const ANNOUNCE = `
  with incoming as (
    select * from json_to_recordset($1) as (
      id text, host text, owner text, repo text, number integer, author text, title text, "keyDigests" text[]
    )
  ), saved as (
    insert into events (id, host, owner, repo, number, author, title)
    -- In one order everywhere, so that two instances with the same events cannot deadlock.
    select id, host, owner, repo, number, author, title from incoming order by id
    on conflict do nothing
    returning id
  ), pushes as (
    select saved.id as "eventId", devices.id as "deviceId"
    from saved join incoming using (id) join devices on key_digest = any("keyDigests")
  ), jobs as (
    select payload from graphile_worker.add_jobs(array(
      select json_populate_record(
        null::graphile_worker.job_spec,
        json_build_object('identifier', '${DELIVER_TASK}', 'payload', pushes, 'max_attempts', ${MAX_ATTEMPTS})
      )
      from pushes
    ))
  )
  select id, count(payload) as pushes from saved left join jobs on payload ->> 'eventId' = id group by id`;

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
     * Saves the event and queues a push for each device of its keys, all or nothing.
     * Gives the number of pushes, or null for an event that is already known.
     * Batched, because adding a job notifies, and PostgreSQL commits such transactions one at a time.
     */
    announce: batched(async (events: (OpenedPull & { keyDigests: string[] })[]) => {
      const byId = new Map(events.map((event) => [event.id, event]));
      const saved = await query<{ id: string; pushes: number }>(ANNOUNCE, [
        JSON.stringify([...byId.values()]),
      ]);
      const pushes = new Map(saved.map((row) => [byId.get(row.id), row.pushes]));
      return events.map((event) => pushes.get(event) ?? null);
    }),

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
