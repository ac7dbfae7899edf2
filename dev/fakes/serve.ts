import { FakeHost } from './host';
import { listen, type ListenOptions } from './listener';
import type { FakeKind, ForgeOptions } from './model/forge';

interface FakeHostOptions extends ForgeOptions, ListenOptions {
  /** Such as `/gitea`. */
  subPath?: string;
}

export interface RunningFakeHost extends FakeHost {
  refuseConnections(): Promise<void>;
  acceptConnections(): Promise<void>;
  close(): Promise<void>;
}

/** An empty host on real sockets. */
export async function startFakeHost(kind: FakeKind, options: FakeHostOptions = {}): Promise<RunningFakeHost> {
  const site = await listen((request) => host.answer(request, request.signal), options);
  const assets = await listen((request) => host.answerAsset(request), { ...options, port: 0 });
  const baseUrl = new URL(options.subPath ?? '', site.url).href.replace(/\/$/, '');
  const host: FakeHost = new FakeHost(kind, baseUrl, assets.url, options);
  return Object.assign(host, {
    refuseConnections: site.stop,
    acceptConnections: site.start,
    async close() {
      await Promise.all([site.stop(), assets.stop()]);
    },
  });
}
