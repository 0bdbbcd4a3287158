import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/shared/services/services-context';
import type { PermissionStatus } from '@/shared/services/types';

/** `status` is read again on each return to the foreground: system settings can change it. */
export function usePushPermission() {
  const { push, crashReporter } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const readStatus = () => void push.getPermission().then(setStatus, crashReporter.reportError);
    readStatus();
    return focusManager.subscribe(readStatus);
  }, [push, crashReporter]);

  function requestPermission() {
    push.requestPermission().then(setStatus, crashReporter.reportError);
  }
  return { status, requestPermission };
}
