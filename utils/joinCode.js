import { JOIN_CODE_LENGTH } from '../constants/crawlLimits';
import { parseJoinLink } from '../navigation/useJoinLink';

const LINK_PATTERN = /\w+:\/\/\S+/;

/** Reads a join code, whole or partial, from typed text or from a pasted invitation. */
export function normalizeJoinCode(text) {
  const link = LINK_PATTERN.exec(text)?.[0];
  const code = link ? (parseJoinLink(link) ?? '') : text;
  return code
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, JOIN_CODE_LENGTH);
}
