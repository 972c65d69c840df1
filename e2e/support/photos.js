const { launchBrowser } = require('./browser');

/** Runs in the page: an evening scene of blurred lights, as a base64 JPEG. */
function drawPhoto({ seed, width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  const hue = (seed * 47 + 280) % 360;
  const sky = context.createLinearGradient(0, 0, width / 2, height);
  sky.addColorStop(0, `hsl(${hue} 60% 38%)`);
  sky.addColorStop(1, `hsl(${hue + 40} 55% 10%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  for (let index = 1; index <= 28; index++) {
    const getFraction = (salt) => Math.abs(Math.sin(seed * 91 + index * salt) * 1e4) % 1;
    context.fillStyle = `hsl(${hue + getFraction(3) * 110} 95% 72% / ${0.1 + getFraction(5) * 0.4})`;
    context.beginPath();
    const radius = (0.02 + getFraction(7) * 0.07) * width;
    context.arc(getFraction(11) * width, getFraction(13) * height, radius, 0, 2 * Math.PI);
    context.fill();
  }
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** `count` different JPEGs, as buffers. */
async function createPhotos(count, { width = 900, height = 1200 } = {}) {
  const browser = await launchBrowser();
  const page = await browser.newPage();
  const photos = [];
  for (let seed = 0; seed < count; seed++) {
    photos.push(Buffer.from(await page.evaluate(drawPhoto, { seed, width, height }), 'base64'));
  }
  await browser.close();
  return photos;
}

function uploadPhoto(user, crawl, jpeg, caption) {
  const form = new FormData();
  form.append('file', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
  if (caption) form.append('caption', caption);
  return user.api.post(`/crawls/${crawl.id}/photos`, form);
}

module.exports = { createPhotos, uploadPhoto };
