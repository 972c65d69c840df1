import countryNames from '../constants/countryNames.json';

// Names that people type and that the English CLDR name does not contain.
const ALIASES = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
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

/** 0 for an exact match, 1 for a prefix, 2 for a substring, and Infinity for no match. */
function rankMatch(name, foldedQuery) {
  const foldedName = foldText(name);
  if (foldedName === foldedQuery) return 0;
  if (foldedName.startsWith(foldedQuery)) return 1;
  return foldedName.includes(foldedQuery) ? 2 : Infinity;
}

/** Returns the `{code, name}` of each match for `query`, best first and then alphabetical. */
export function searchCountries(query) {
  const foldedQuery = foldText(query);
  return Object.entries(countryNames)
    .map(([code, name]) => {
      const ranks = [name, ...(ALIASES[code] ?? [])].map((text) => rankMatch(text, foldedQuery));
      return { code, name, rank: Math.min(...ranks) };
    })
    .filter(({ rank }) => rank !== Infinity)
    .sort((a, b) => a.rank - b.rank);
}
