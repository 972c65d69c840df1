const assert = require('node:assert/strict');

const { createCrawl, createFriendship } = require('./support/api');
const { testFlow } = require('./support/flow');
const { getTimeInHours, openRoute } = require('./support/planning');
const { createUsers } = require('./support/play');

const TEAMS = [
  { name: 'Owls', color: 'teal' },
  { name: 'Foxes', color: 'amber' },
];

/** An upcoming crawl that Alex organises, and that Mia and Jon have joined. */
async function createParty(fields) {
  const [alex, mia, jon] = await createUsers('Alex', 'Mia', 'Jon');
  const input = { state: 'upcoming', startAt: getTimeInHours(48), members: [mia, jon], ...fields };
  const crawl = await createCrawl(alex, input);
  const fetchCrawl = () => alex.api.get(`/crawls/${crawl.id}`);
  const fetchParticipant = async ({ id }) =>
    (await fetchCrawl()).participants.find(({ user }) => user.id === id);
  return { alex, mia, jon, crawl, fetchCrawl, fetchParticipant };
}

async function openCrawl(openApp, user) {
  const phone = await openRoute(openApp, user, 'Home', { screen: 'Crawls' });
  await phone.tap(/^Friday in Kluuvi/);
  await phone.waitForText('Starts in');
  return phone;
}

/** Taps the control `name`, and then the button of that name in the sheet titled `question`. */
async function tapAndConfirm(phone, name, question) {
  await phone.tap(name);
  const sheet = phone.page.getByRole('dialog').filter({ hasText: question });
  await phone.tapElement(sheet.getByRole('button', { name }));
}

async function createInvitation() {
  const party = await createParty({ members: [] });
  await createFriendship(party.alex, party.mia);
  await party.alex.api.post(`/crawls/${party.crawl.id}/invitations`, { userIds: [party.mia.id] });
  return party;
}

testFlow('a member who accepted an invitation can leave', async (openApp) => {
  const { mia, fetchParticipant } = await createInvitation();
  const phone = await openCrawl(openApp, mia);
  await phone.tap('Accept');
  await phone.waitForText('Who is coming · 2');

  await phone.tap('More options');
  await tapAndConfirm(phone, 'Leave crawl', 'Leave this crawl?');

  await phone.waitForText('No nights planned');
  assert.equal(await fetchParticipant(mia), undefined);
});

testFlow('a declined invitation leaves the list', async (openApp) => {
  const { mia, fetchParticipant } = await createInvitation();
  const phone = await openCrawl(openApp, mia);

  await phone.tap('Decline');

  await phone.waitForText('No nights planned');
  assert.equal((await fetchParticipant(mia)).status, 'declined');
});

testFlow('the organiser removes one member and hands over to another', async (openApp) => {
  const { alex, mia, jon, fetchParticipant } = await createParty();
  const phone = await openCrawl(openApp, alex);

  await phone.tap(/^Jon @/);
  await tapAndConfirm(phone, 'Remove from crawl', 'Remove Jon?');
  await phone.waitForText('Who is coming · 2');
  await phone.tap(/^Mia @/);
  await tapAndConfirm(phone, 'Make organiser', 'Make Mia the organiser?');

  await phone.getControl('Edit plan').waitFor({ state: 'hidden' });
  assert.equal(await fetchParticipant(jon), undefined);
  assert.equal((await fetchParticipant(mia)).role, 'organiser');
});

testFlow('a revoked join code is refused and a new one works', async (openApp) => {
  const { alex, mia, crawl } = await createParty({ members: [] });
  const phone = await openCrawl(openApp, alex);

  for (const name of ['Invite', 'Revoke this code', 'Revoke', 'Make a new code']) {
    await phone.tap(name);
  }

  const joinCode = await phone.page.getByTestId('join-code').innerText();
  await assert.rejects(mia.api.post('/crawls/join', { joinCode: crawl.joinCode }), { status: 404 });
  assert.equal((await mia.api.post('/crawls/join', { joinCode })).id, crawl.id);
});

testFlow('a cancelled crawl is listed under Finished until it is deleted', async (openApp) => {
  const { alex, fetchCrawl } = await createParty();
  const phone = await openCrawl(openApp, alex);
  await phone.tap('More options');
  await tapAndConfirm(phone, 'Cancel crawl', 'Cancel this crawl?');

  await phone.tap('Finished');
  await phone.tap(/^Friday in Kluuvi.*Cancelled/);
  await phone.tap('More options');
  await tapAndConfirm(phone, 'Delete crawl', 'Delete this crawl?');

  await phone.waitForText('No finished crawls yet');
  await assert.rejects(fetchCrawl(), { status: 404 });
});

testFlow('Balance teams puts the members on different teams', async (openApp) => {
  const party = await createParty({ mode: 'race', teams: TEAMS, members: [] });
  const { alex, mia, jon, crawl, fetchParticipant } = party;
  for (const member of [mia, jon]) {
    await member.api.post('/crawls/join', { joinCode: crawl.joinCode, teamId: crawl.teams[0].id });
  }
  const phone = await openCrawl(openApp, alex);
  await phone.tap('Assign players');
  await phone.waitForText('Owls 2 · Foxes 0');

  await phone.tap('Balance teams');

  await phone.waitForText('Owls 1 · Foxes 1');
  assert.notEqual((await fetchParticipant(mia)).teamId, (await fetchParticipant(jon)).teamId);
});
