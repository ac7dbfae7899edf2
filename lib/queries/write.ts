import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { createStore } from 'zustand';
import type { HostClient } from '../hosts/client';
import { failureOf, type Failure } from '../http/failure';
import { pullKey, type PullRef } from '../model/pull';
import { unanswered } from '../storage/unanswered';
import type { HostRead } from './host-query';
import { keys } from './keys';
import { refresh } from './refresh';
import { useRuntime, type Runtime } from './runtime';

/** What the host says now for a retry, and otherwise what was shown. */
type Look = <T>(hostRead: HostRead<T>) => Promise<T>;

interface Write<Input, Evidence> {
  name: string;
  /** The draft that it sends, if that has another name. Emptying the draft ends the retry. */
  draftOf?(input: Input): string | null;
  send(client: HostClient, input: Input, evidence: Evidence): Promise<unknown>;
  /** Where the write shows once it has arrived. */
  evidence: HostRead<Evidence>;
  /** The ids of whatever in the evidence looks like this write. */
  traces(evidence: Evidence, input: Input, login: string | null, look: Look): string[] | Promise<string[]>;
  /** Runs when the write has arrived, even if its screen has closed meanwhile. */
  onSent?(input: Input): void;
}

const mayHaveArrived = (failure: Failure) =>
  failure.kind === 'refused'
    ? failure.status >= 500
    : ['unreachable', 'badReply', 'cancelled'].includes(failure.kind);

async function sendOnce<Input, Evidence>(
  runtime: Runtime,
  ref: PullRef,
  write: Write<Input, Evidence>,
  input: Input,
) {
  const connection = runtime.connections.of(ref.hostId);
  const { host, client, isClosed } = connection;
  const id = `${pullKey(ref)}/${write.draftOf?.(input) ?? write.name}`;
  const content = JSON.stringify(input);
  const earlier = unanswered.get(id);
  const isRetry = earlier?.content === content;

  // Not read through its query, which is cancelled when the screen closes and then gives its old answer.
  const more = { connection, runtime, signal: new AbortController().signal };
  const look: Look = async <T>({ key, read }: HostRead<T>) =>
    (isRetry ? undefined : runtime.queryClient.getQueryData<T>(key)) ?? read(client(), more);

  const evidence = await look(write.evidence);
  const traces = await write.traces(evidence, input, host.login, look);
  if (!isRetry || traces.every((trace) => earlier.before.includes(trace))) {
    // Stored first, so that a retry after a crash also reads before it sends.
    if (!isClosed()) await unanswered.set(id, { content, before: traces });
    await write.send(client(), input, evidence).catch((error: unknown) => {
      if (!mayHaveArrived(failureOf(error))) void unanswered.remove(id);
      throw error;
    });
  }
  write.onSent?.(input);
  await unanswered.remove(id);
}

const underWay = new Map<string, Promise<boolean>>();

/** The last write that failed after its screen or sheet had closed. */
export const unseenFailure = createStore<{ pull: PullRef; failure: Failure } | null>(() => null);

export interface Writer<Input> {
  /** Resolves to whether it arrived. A call made while another is under way joins that one. */
  send(input: Input): Promise<boolean>;
  isSending: boolean;
  failure: Failure | null;
}

/** A write that is never repeated blindly. The pull request is read again after it, whatever the outcome. */
export function useWrite<Input, Evidence>(ref: PullRef, write: Write<Input, Evidence>): Writer<Input> {
  const runtime = useRuntime();
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  const mutationKey = [pullKey(ref), write.name];
  const { mutateAsync, error } = useMutation({
    mutationKey,
    mutationFn: (input: Input) => sendOnce(runtime, ref, write, input),
    onError: (thrown) => isShown.current || unseenFailure.setState({ pull: ref, failure: failureOf(thrown) }),
    onSettled: () => void refresh(runtime, keys.pull(ref)),
  });
  return {
    send(input) {
      const id = mutationKey.join('/');
      const outcome =
        underWay.get(id) ??
        mutateAsync(input)
          .then(
            () => true,
            () => false,
          )
          .finally(() => underWay.delete(id));
      underWay.set(id, outcome);
      return outcome;
    },
    isSending: useIsMutating({ mutationKey }) > 0,
    failure: error && failureOf(error),
  };
}
