const assert = require('node:assert/strict');
const { createCrawl } = require('./support/api');
const { testFlow } = require('./support/flow');
const {
  createUsers,
  listAlwaysUsableBars,
  openLiveCrawl,
  saveGolfScores,
} = require('./support/play');

testFlow(
  'acceptance 6: sips 4, 2, 3 on pars 3, 2, 4 score 0 and rank correctly',
  async (openApp) => {
    const [alex, mia, jon] = await createUsers('Alex', 'Mia', 'Jon');
    const crawl = await createCrawl(alex, {
      mode: 'golf',
      bars: await listAlwaysUsableBars(alex, 3),
      stops: [{ par: 3 }, { par: 2 }, { par: 4 }],
      members: [mia, jon],
    });
    await saveGolfScores(mia, crawl, [4, 2, 4]);
    await saveGolfScores(jon, crawl, [4, 3]);
    const phone = await openLiveCrawl(openApp, alex);

    for (const controls of [['Increase sips'], ['Next hole'], ['Next hole', 'Decrease sips']]) {
      for (const control of controls) await phone.tap(control);
      await phone.tap('Save score');
      await phone.waitForText('Score saved');
    }
    await phone.getControl('You: par, hole 1 4, hole 2 2, hole 3 3').waitFor();

    await phone.tap('Crawl menu');
    await phone.tap('End crawl');
    await phone.tap('Fill in scores for Jon');
    await phone.tap('Set score');
    await phone.waitForText('Set by the organiser');
    await phone.tap('Done');
    await phone.waitForText('Every score is in.');
    await phone.tap('End and see results');

    await phone.waitForText('Alex wins!');
    for (const label of ['1st: Alex, Level par', '2nd: Mia, 1 over par', '3rd: Jon, 2 over par']) {
      await phone.page.getByLabel(label).waitFor();
    }
    assert.equal((await alex.api.get('/me')).pointsTotal, 30);
  },
);
