export const browserStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

/** The file store, on the browser's Cache API. */
export async function openBrowserFiles() {
  const cache = await caches.open('hopline-files');
  const uris = new Map();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request)).blob();
    uris.set(request.url.split('/').at(-1), URL.createObjectURL(blob));
  }
  return {
    async persist(uri) {
      const fileName = `${crypto.randomUUID()}.jpg`;
      await cache.put(`/${fileName}`, await fetch(uri));
      uris.set(fileName, uri);
      return fileName;
    },
    getUri: (fileName) => uris.get(fileName),
    remove: (fileName) => cache.delete(`/${fileName}`),
    createUploadPart: fetchBlob,
    download: async (url) => URL.createObjectURL(await fetchBlob(url)),
  };
}
