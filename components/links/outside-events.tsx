import { router } from 'expo-router';
import { useEffect } from 'react';
import { routeOfPush } from '@/lib/links/outside';
import { useKeepRegistered } from '@/lib/queries/push';
import { useRuntime } from '@/lib/queries/runtime';

/** Answers taps on notifications and new device tokens. Mount it once, after storage has been read. */
export function OutsideEvents() {
  const { notifications } = useRuntime().services;
  useEffect(() => notifications.onTap((data) => router.push(routeOfPush(data))), [notifications]);
  useKeepRegistered();
  return null;
}
