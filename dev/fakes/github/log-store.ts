import { isFinished, storedLog, type Job } from '../model/checks';
import type { Forge } from '../model/forge';
import { sha1 } from '../model/git';
import { routes } from '../wire';

const NO_BLOB = '<?xml version="1.0" encoding="utf-8"?><Error><Code>BlobNotFound</Code></Error>';

const signatureOf = ({ id }: Job) => sha1(`log ${id}`);

export const signedLogUrl = ({ assetsUrl }: Forge, job: Job): string =>
  `${assetsUrl}/job-logs/${job.id}.txt?sig=${signatureOf(job)}`;

/** The other origin, which serves a log to whoever has its signed address. */
export const logStore = routes().get('/job-logs/:file', (c) => {
  const job = c.env.forge.repos
    .flatMap(({ jobs }) => jobs)
    .find((one) => signatureOf(one) === c.req.query('sig'));
  return job && isFinished(job.state)
    ? c.text(`\uFEFF${storedLog(job)}`)
    : c.body(NO_BLOB, 404, { 'content-type': 'application/xml' });
});
