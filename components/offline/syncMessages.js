import { formatCount } from '../../utils/format';

const KIND_NOUNS = {
  checkIn: 'check-in',
  golfScore: 'score',
  challenge: 'challenge',
  photo: 'photo',
};

/** "2 check-ins", "1 check-in and 1 photo", or "5 items" for a greater mix of kinds. */
function describeItems(items) {
  const kinds = [...new Set(items.map((item) => item.kind))];
  if (kinds.length > 2) return formatCount(items.length, 'item');
  return kinds
    .map((kind) => formatCount(items.filter((item) => item.kind === kind).length, KIND_NOUNS[kind]))
    .join(' and ');
}

/** What the banner says about the queue, most urgent first, or null when all is sent. */
export function getSyncStatus({ pendingItems, refusedItems, isOnline }) {
  const failedItems = pendingItems.filter((item) => item.status === 'failed');
  if (refusedItems.length > 0) {
    return { tone: 'danger', message: `${describeItems(refusedItems)} didn't count.` };
  }
  if (pendingItems.length === 0) return null;
  if (!isOnline) {
    return {
      tone: 'warning',
      message: `No signal. ${describeItems(pendingItems)} will send later.`,
    };
  }
  if (failedItems.length > 0) {
    return { tone: 'danger', message: `${describeItems(failedItems)} didn't upload.` };
  }
  return { tone: 'info', message: `Sending ${describeItems(pendingItems)}…` };
}
