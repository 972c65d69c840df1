import countryNames from '../constants/countryNames.json';

// Names that people type and that the English CLDR name does not contain.
const ALIASES = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA United States of America',
};

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns undefined for a `code` that is not a country. */
export function getCountryName(code) {
  return countryNames[code];
}

/** Returns the `{code, name}` of each match for `query`, with prefix matches first. */
export function searchCountries(query) {
  const foldedQuery = foldText(query);
  const matches = Object.entries(countryNames)
    .map(([code, name]) => ({ code, name }))
    .filter(({ code, name }) => foldText(`${name} ${ALIASES[code] ?? ''}`).includes(foldedQuery));
  const isPrefixMatch = ({ code, name }) =>
    [name, ALIASES[code] ?? ''].some((text) => foldText(text).startsWith(foldedQuery));
  return [...matches.filter(isPrefixMatch), ...matches.filter((match) => !isPrefixMatch(match))];
}
