import { ME, TOKENS } from '../../logins';
import { sha1 } from './git';
import type { FakePull, PullSpec } from './pull';
import type { Login, Stamp } from './records';
import { FakeRepo, type RepoSpec } from './repo';

/** `forgejo` is version 15, which has no log API. */
export type FakeKind = keyof typeof TOKENS;

export interface ForgeOptions {
  /** The address that the server writes into its links, where it is not the one called. */
  publicUrl?: string;
  /** The most rows on a page, whatever is asked for. */
  pageCap?: number;
  requireSignIn?: boolean;
}

export interface Grant {
  login: string;
  scopes: string[];
  /** GitHub only: it lists no scopes, and is refused the Checks API and the watched repositories. */
  fineGrained: boolean;
}

const DEFAULT_REPO = 'harbor/dispatch';
const HEAD_START_MS = 6 * 3_600_000;

/** Everything that one host knows, in no host's wire format. */
export class Forge {
  readonly repos: FakeRepo[] = [];
  readonly grants = new Map<string, Grant>();
  readonly attachments = new Map<string, Uint8Array>();
  /** What GitHub's quota headers report. Requests do not count it down. */
  readonly remaining = { core: 4900, search: 29 };
  /** Each action moves this on by a second, the unit of the hosts' times, so that order is never a tie. */
  time = Date.now() - HEAD_START_MS;
  private readonly teams = new Map<string, string[]>();
  private lastId = 1000;

  constructor(
    readonly kind: FakeKind,
    readonly baseUrl: string,
    /** The second origin, to which GitHub redirects for a log. */
    readonly assetsUrl: string,
    readonly options: ForgeOptions,
  ) {
    this.addToken({}, TOKENS[kind]);
  }

  get publicUrl(): string {
    return this.options.publicUrl ?? this.baseUrl;
  }

  get subPath(): string {
    return new URL(this.baseUrl).pathname.replace(/\/$/, '');
  }

  nextId(): number {
    return ++this.lastId;
  }

  stamp(author: Login): Stamp {
    this.time += 1000;
    return { id: this.nextId(), author, at: this.time };
  }

  addToken(grant: Partial<Grant> = {}, token = `fake-${sha1(this.baseUrl, `${this.nextId()}`)}`): string {
    const scopes = this.kind === 'github' ? ['repo'] : ['read:user', 'write:issue', 'write:repository'];
    this.grants.set(token, { login: ME, scopes, fineGrained: false, ...grant });
    return token;
  }

  team(name: string, members: string[]): void {
    this.teams.set(name, members);
  }

  /** Whether asking this reviewer, who may be a team, asks this login. */
  speaksFor(reviewer: string, login: Login): boolean {
    return login !== null && (this.teams.get(reviewer) ?? [reviewer]).includes(login);
  }

  /** Uploads a PNG and returns its address. GitHub serves it only through the signed link in `body_html`. */
  attach(image: Uint8Array): string {
    const uuid = `00000000-0000-4000-8000-${String(this.nextId()).padStart(12, '0')}`;
    this.attachments.set(uuid, image);
    return `${this.publicUrl}/${this.kind === 'github' ? 'user-attachments/assets' : 'attachments'}/${uuid}`;
  }

  /** Also by a name that it had before. */
  findRepo(fullName: string): FakeRepo | undefined {
    return this.repos.find(({ names }) => names.has(fullName.toLowerCase()));
  }

  /** Creates the repository, or changes the settings of the one with that name. */
  repo(fullName = DEFAULT_REPO, { files, ...settings }: RepoSpec = {}): FakeRepo {
    let repo = this.findRepo(fullName);
    if (!repo) this.repos.push((repo = new FakeRepo(this, fullName)));
    if (files) repo.commit(files);
    return Object.assign(repo, settings);
  }

  pull({ repo, ...spec }: PullSpec & { repo?: string } = {}): FakePull {
    return this.repo(repo).pull(spec);
  }
}
