const { checkIn, createCrawl, createUser } = require('../support/api');
const { createPhotos, uploadPhoto } = require('../support/photos');

const LONG_TITLE = 'The extraordinarily long goodbye crawl for Aleksanteri & Mia';
const LONG_CAPTION = '乾杯！今夜は最高でした。 '.repeat(6) + 'ليلة لا تنسى مع الأصدقاء '.repeat(4);

/** A live crawl of Alex's with `photoCount` photos. The newest is Mia's, and has `caption`. */
async function createAlbum({ photoCount, title, caption = 'Hole in one, with lemonade' }) {
  const names = ['Alex', 'Mia', 'Jon', 'Sam', 'Ria'];
  const users = await Promise.all(names.map((name) => createUser(name)));
  const [user, mia] = users;
  const crawl = await createCrawl(user, { members: users.slice(1), ...(title && { title }) });
  const jpegs = await createPhotos(12);
  await checkIn(mia, crawl.bars[0]);
  for (let index = photoCount - 1; index >= 0; index--) {
    const uploader = users[(index + 1) % users.length];
    await uploadPhoto(uploader, crawl, jpegs[index % jpegs.length], index === 0 && caption);
  }
  return { user, crawl, jpegs };
}

async function openAlbum(openApp, { user, crawl }, options) {
  const phone = await openApp({ user, ...options });
  await phone.navigate('Album', { crawlId: crawl.id });
  return phone;
}

module.exports = {
  async browsing(openApp) {
    const phone = await openAlbum(openApp, await createAlbum({ photoCount: 11 }));
    await phone.waitForText('11 photos');
    await phone.capture('grid');
    await phone.tap(/Hole in one/);
    await phone.capture('viewer');
    await phone.tap('Hide or report');
    await phone.capture('viewer-menu');
    await phone.tap('Hide from the album');
    await phone.capture('viewer-hide');
  },

  async large(openApp) {
    const album = await createAlbum({ photoCount: 200, title: LONG_TITLE, caption: LONG_CAPTION });
    const phone = await openAlbum(openApp, album);
    await phone.waitForText('200 photos');
    await phone.capture('grid-200');
    await phone.tap(/乾杯/);
    await phone.capture('viewer-long');
  },

  async loading(openApp) {
    const album = await createAlbum({ photoCount: 0 });
    const phone = await openAlbum(openApp, album, {
      beforeStart: (unstartedPhone) => unstartedPhone.stallRequests(/photos/),
    });
    await phone.capture('loading');
    await phone.failRequests(/photos/);
    await phone.restart();
    await phone.navigate('Album', { crawlId: album.crawl.id });
    await phone.getControl('Retry').waitFor();
    await phone.capture('error');
  },

  async adding(openApp) {
    const album = await createAlbum({ photoCount: 0 });
    const phone = await openAlbum(openApp, album, { device: { cameraPermission: 'denied' } });
    await phone.waitForText('No photos yet');
    await phone.capture('empty');
    await phone.tap('Add photos');
    await phone.tap(/Take a photo/);
    await phone.capture('camera-denied');
    await phone.choosePhotos(/Choose from gallery/, album.jpegs.slice(0, 3));
    await phone.fill('Caption (optional)', 'First round');
    await phone.capture('caption');
    await phone.setAirplaneMode(true);
    await phone.tap('Add 3 photos');
    await phone.waitForText('Waiting');
    await phone.capture('offline');
    await phone.tap('Waiting, your photo');
    await phone.capture('queue');
    await phone.tap('Close');
    await phone.failRequests(/photos/);
    await phone.setAirplaneMode(false);
    await phone.getControl('Retry, your photo').waitFor();
    await phone.capture('upload-failed');
    await phone.tap('View');
    await phone.capture('queue-failed');
  },
};
