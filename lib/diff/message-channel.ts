/**
 * The `diff` package yields between the steps of a long search through a MessageChannel, which React Native
 * lacks. This is as much of one as the package uses, and can go when either of them changes.
 */
class OneWayChannel {
  readonly port1 = { onmessage: (_event: { data: unknown }) => {}, close() {} };
  readonly port2 = { postMessage: (data: unknown) => setImmediate(() => this.port1.onmessage({ data })) };
}

export function provideMessageChannel(): void {
  globalThis.MessageChannel ??= OneWayChannel as never;
}
