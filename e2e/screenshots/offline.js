const { checkIn, createUser, listBars } = require('../support/api');

module.exports = {
  async refusal(openApp) {
    const user = await createUser();
    const [bar] = await listBars(user, 1);
    const phone = await openApp({ user, location: { position: { lat: bar.lat, lon: bar.lon } } });
    await phone.waitForText(bar.name);
    await phone.navigate('BarDetail', { barId: bar.id });
    await phone.getControl('Check in').waitFor();
    await phone.setAirplaneMode(true);
    await phone.tap('Check in');
    await phone.tap('Back');
    await phone.waitForText('1 check-in will send later');
    await phone.capture('banner');

    await checkIn(user, bar);
    await phone.setAirplaneMode(false);
    await phone.waitForText("didn't count");
    await phone.capture('banner-refused');
    await phone.tap('View');
    await phone.capture('sheet-refused');
  },
};
