import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns `sendRequest(request, send)`, which calls `send(idempotencyKey)`. An equal `request`
 * reuses the key until it succeeds, so a retry after a lost reply creates nothing twice.
 */
export function useIdempotentRequest() {
  const lastAttempt = useRef(null);
  return async function sendRequest(request, send) {
    const serializedRequest = JSON.stringify(request);
    if (lastAttempt.current?.serializedRequest !== serializedRequest) {
      lastAttempt.current = { serializedRequest, idempotencyKey: randomUUID() };
    }
    const reply = await send(lastAttempt.current.idempotencyKey);
    lastAttempt.current = null;
    return reply;
  };
}
