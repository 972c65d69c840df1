import { useEffect, useState } from 'react';
import { useRequestEmailCode } from '../../hooks/useSignIn';
import useToast from '../../hooks/useToast';
import { formatTimer } from '../../utils/format';
import Button from '../Button';

const RESEND_DELAY_S = 30;

export default function ResendCodeButton({ email, onSent }) {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const requestCode = useRequestEmailCode();
  const { showToast, showError } = useToast();
  // Derived from the clock, because timers stop while the user is in their mail app.
  const remainingS = RESEND_DELAY_S - Math.max(0, Math.floor((now - sentAt) / 1000));
  const isWaiting = remainingS > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        showToast('A new code is on its way.');
        onSent();
      },
      onError: showError,
    });
  }

  return (
    <Button
      label={isWaiting ? `Send a new code in ${formatTimer(remainingS)}` : 'Send a new code'}
      variant="text"
      compact
      disabled={isWaiting}
      loading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
