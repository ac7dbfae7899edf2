import type { Forge } from '../fakes/model/forge';
import { pass } from './checks';
import { rewind } from './clock';
import { cycle } from './edits';

type Tweak = [title: string, setting: string, from: string | number | boolean, to: string | number | boolean];

const AUTHORS = ['curlew', 'godwit', 'wren', 'stint', 'heron', 'knot', 'plover'];

const TWEAKS = {
  'harbor/tide-tables': [
    ['Predict two weeks ahead', 'forecast_days', 7, 14],
    ['Show heights in metres by default', 'unit', 'feet', 'metres'],
    ['Use all 37 harmonic constituents', 'constituents', 23, 37],
    ['Mark spring tides in the calendar export', 'mark_spring_tides', false, true],
    ['Sample the curve every six minutes', 'sample_minutes', 15, 6],
    ['Measure from lowest astronomical tide', 'datum', 'MLLW', 'LAT'],
    ['Look further for the nearest station', 'station_radius_km', 25, 60],
    ['Drop gauge readings older than a day', 'max_reading_age_hours', 72, 24],
  ],
  'harbor/gateway': [
    ['Refuse TLS below 1.3', 'min_tls', '1.2', '1.3'],
    ['Give uploads a minute to finish', 'upload_timeout_seconds', 30, 60],
    ['Compress replies with zstd', 'compression', 'gzip', 'zstd'],
    ['Trace one request in a hundred', 'trace_ratio', 0.1, 0.01],
    ['Drain connections before a restart', 'drain_seconds', 0, 20],
    ['Write access logs as JSON', 'log_format', 'text', 'json'],
    ['Send traffic to the least busy backend', 'balancer', 'round-robin', 'least-requests'],
  ],
  'tidepool/catalog': [
    ['Serve covers as WebP', 'cover_format', 'jpeg', 'webp'],
    ['Ignore leading articles when sorting titles', 'skip_articles', false, true],
    ['List fifty books on a page', 'page_size', 20, 50],
    ['Speak OPDS 2.0', 'opds_version', '1.2', '2.0'],
    ['Forgive one typo in a search', 'search_distance', 0, 1],
    ['Scan the library every hour', 'scan_minutes', 1440, 60],
  ],
  'infra/monitoring': [
    ['Warn earlier about a filling disk', 'disk_warning_percent', 90, 80],
    ['Keep metrics for a year', 'retention_days', 90, 365],
    ['Hold back alerts at night', 'quiet_hours', false, true],
    ['Warn three weeks before a certificate ends', 'certificate_warning_days', 7, 21],
    ['Scrape the UPS less often', 'ups_interval_seconds', 5, 30],
  ],
} satisfies Record<string, Tweak[]>;

/** A public repository of small pull requests that ask nothing of the test login. They fill Open and Browse. */
export function addBacklog(forge: Forge, name: keyof typeof TWEAKS): void {
  const tweaks: Tweak[] = TWEAKS[name];
  const settingsWith = (changed?: string) => ({
    'config/defaults.toml': tweaks
      .map(([, setting, from, to]) => `${setting} = ${JSON.stringify(setting === changed ? to : from)}\n`)
      .join('\n'),
  });
  rewind(forge, 30, 'days');
  const repo = forge.repo(name, { access: 'write', files: settingsWith() });
  for (const [index, [title, setting, from, to]] of tweaks.entries()) {
    rewind(forge, name.length + 31 * index, 'hours');
    const pull = repo.pull({
      number: 10 * name.length - 3 * index,
      title,
      body: `Changes the default of \`${setting}\` from \`${from}\` to \`${to}\`.`,
      author: cycle(AUTHORS, name.length + index),
      branch: setting.replaceAll('_', '-'),
      reviewers: [],
      files: settingsWith(setting),
    });
    pass(pull, { lint: 14 + index, test: 40 + 7 * index });
    if (index % 3 === 1) pull.review('tern', 'approved');
  }
}
