import { fireEvent, screen } from '@testing-library/react-native';

import { listStopNames, renderEditor, typeTitle } from '../test/editor';
import { BARS, buildCrawl, pressControl, TEAMS } from '../test/planning';

const RACE = { mode: 'race', teams: TEAMS };
const CLUE_ROUTES = {
  'POST /clue-drafts': {
    items: BARS.map(({ id }) => ({ barId: id, clue: `Clue ${id}`, challengeText: 'Sing' })),
  },
};

it('drafts clues that can then be edited', async () => {
  const { saveDraft } = await renderEditor(RACE, CLUE_ROUTES);

  await pressControl('Draft clues');
  await screen.findByText('Clue n-2');
  await pressControl(/^Stop 2/);
  fireEvent.changeText(screen.getByLabelText('Clue'), 'A grouse plays here');
  await pressControl('Done');

  const { stops } = await saveDraft();
  expect(stops.map((stop) => stop.clue)).toEqual(['Clue n-1', 'A grouse plays here', 'Clue n-3']);
});

it('says that saving updates the directions once a stop with a clue has moved', async () => {
  await renderEditor(RACE, CLUE_ROUTES);
  await pressControl('Draft clues');
  await screen.findByText('Clue n-2');
  expect(screen.queryByText(/Saving updates the directions/)).toBeNull();

  await pressControl(/^Stop 3/);
  await pressControl('Move earlier');

  expect(screen.getByText(/Saving updates the directions/)).toBeOnTheScreen();
});

it('takes drafted clues back on Undo', async () => {
  await renderEditor(RACE, CLUE_ROUTES);

  await pressControl('Draft clues');
  await pressControl('Undo');

  expect(screen.getAllByText('Add a clue')).toHaveLength(2);
});

it('saves renamed, recoloured and added teams', async () => {
  const { saveDraft } = await renderEditor(RACE);

  await pressControl('2 teams');
  fireEvent.changeText(screen.getByLabelText('Name of team 1'), 'Night Owls');
  await pressControl(/^Colour of team 1/);
  await pressControl('amber', 'radio');
  await pressControl('Add team');
  await pressControl('Done');

  expect((await saveDraft()).teams).toEqual([
    { id: 'team-owls', name: 'Night Owls', color: 'amber' },
    { id: 'team-foxes', name: 'Foxes', color: 'teal' },
    { name: 'Owls', color: 'coral' },
  ]);
});

describe('a surprise race', () => {
  const SURPRISE = { ...RACE, isSurprise: true, generated: true, bars: [BARS[0], null, null] };

  it('offers no way to edit or route its stops', async () => {
    const { api } = await renderEditor(SURPRISE);

    expect(screen.getByText('Mystery stop 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add stop|Draft clues/ })).toBeNull();
    expect(api.getRequests('POST /routes')).toEqual([]);
  });

  it('is saved without its stops, which keeps them', async () => {
    const { saveDraft } = await renderEditor(SURPRISE);

    typeTitle('Who knows');

    expect(await saveDraft()).not.toHaveProperty('stops');
  });
});

describe('Try another', () => {
  const GENERATED = { generated: true, vibe: 'mixed' };
  const ROUTES = { 'POST /crawls/generate': buildCrawl({ ...GENERATED, bars: BARS.slice(2) }) };

  it('replaces the stops of a generated draft', async () => {
    await renderEditor(GENERATED, ROUTES);

    await pressControl('Try another');

    await screen.findByText('Bier-Bier');
    expect(listStopNames()).toEqual(['Ateljée', 'Bier-Bier']);
  });

  it('asks first when there are edits', async () => {
    const { api } = await renderEditor(GENERATED, ROUTES);
    await pressControl('Golf', 'tab');

    await pressControl('Try another');

    expect(screen.getByText('Replace these stops?')).toBeOnTheScreen();
    expect(api.getRequests('POST /crawls/generate')).toEqual([]);
  });
});
