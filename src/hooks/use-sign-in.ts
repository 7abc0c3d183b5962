import { useState } from 'react';

import { isOffline } from '@/api/client';

import { useServices } from './use-services';
import { useStoreSelector } from './use-store';

export function useSignIn() {
  const { session } = useServices();
  const expired = useStoreSelector(
    session.state,
    (now) => now.mode === 'signed-out' && now.expired,
  );
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed' | 'offline'>('idle');

  function start(): void {
    setStatus('busy');
    session.signIn().then(
      () => setStatus('idle'),
      (error: unknown) => setStatus(isOffline(error) ? 'offline' : 'failed'),
    );
  }

  return { start, status: status === 'idle' && expired ? ('expired' as const) : status };
}
