import { useEffect, useRef } from 'react';

/** Returns a Screen's `scrollRef` that scrolls to the end of a form, where `error` is displayed. */
export function useScrollToError(error) {
  const scrollRef = useRef(null);
  useEffect(() => {
    if (error) scrollRef.current.scrollToEnd();
  }, [error]);
  return scrollRef;
}
