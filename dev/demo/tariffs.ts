import type { Forge } from '../fakes/model/forge';
import { pass } from './checks';
import { rewind } from './clock';
import { cycle, edits, times } from './edits';
import { hugePytestFailure } from './logs';

const PORTS = [
  'NLRTM',
  'DEHAM',
  'SGSIN',
  'CNSHA',
  'USLAX',
  'BRSSZ',
  'ZADUR',
  'AUMEL',
  'JPYOK',
  'ESVLC',
  'GBFXT',
];

const laneSource = (lane: number) => `
lane: ${lane}
from: ${cycle(PORTS, lane)}
to: ${cycle(PORTS, lane + 4)}
-contract: previous
-fuel_surcharge: 0.${110 + (lane % 40)}
+contract: current
+fuel_surcharge: 0.${125 + (lane % 40)}
`;

const rateLine = (n: number) =>
  `    Rate("${cycle(PORTS, n)}", "${cycle(PORTS, n + 4)}", max_kg=${50 * (1 + (n % 400))}, cents=${9000 + ((n * 37) % 21_000)}),`;

/** The huge one: 300 files, one of them 20,000 lines long, and a log of 200,000 lines. */
export function addTariffs(forge: Forge): void {
  rewind(forge, 6, 'days');
  const lanes = times(299, (n) => [`lanes/${String(n + 1).padStart(3, '0')}.yaml`, laneSource(n + 1)]);
  const rates = ['from .model import Rate', '', 'RATES = [', ...times(19_996, rateLine), ']', ''].join('\n');
  const pull = forge.repo('harbor/tariffs', { private: true, access: 'write' }).pull({
    number: 77,
    title: 'Regenerate the rate tables from the new carrier contracts',
    author: 'heron',
    branch: 'new-contracts',
    body: 'All of this is the output of `make rates`. Spot checks are welcome, above all in `tariffs/rates.py`.',
    reviewers: ['harbor/core'],
    ...edits(Object.fromEntries(lanes), { 'tariffs/rates.py': rates }),
  });
  pass(pull, { lint: 26 });
  pull.check('test', { state: 'failure', seconds: 748, log: hugePytestFailure });
}
