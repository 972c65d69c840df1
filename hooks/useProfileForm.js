import { useState } from 'react';

import { useScrollToError } from './useScrollToError';

// The server checks the other rules.
function getIncompleteReason({ displayName, username }) {
  if (!displayName.trim()) return 'Enter your name to continue.';
  if (!username.trim()) return 'Choose a username to continue.';
  return undefined;
}

/** The state of ProfileFields. `mutation` saves the profile, and an edit clears its error. */
export function useProfileForm(initialProfile, mutation) {
  const [profile, setProfile] = useState(initialProfile);
  const scrollRef = useScrollToError(mutation.error);
  const incompleteReason = getIncompleteReason(profile);

  function changeProfile(nextProfile) {
    setProfile(nextProfile);
    if (mutation.isError) mutation.reset();
  }

  const canSubmit = !incompleteReason && !mutation.isPending;
  return { profile, changeProfile, incompleteReason, canSubmit, scrollRef };
}
