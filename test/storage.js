/** Key-value storage with AsyncStorage's interface, in memory. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The file store, in memory. A kept file holds the URI that it came from. */
export function createMemoryFiles() {
  const sourceUris = new Map();
  let fileCount = 0;
  return {
    async persist(uri) {
      const fileName = `${++fileCount}.jpg`;
      sourceUris.set(fileName, uri);
      return fileName;
    },
    getUri: (fileName) => sourceUris.get(fileName),
    remove: async (fileName) => void sourceUris.delete(fileName),
    createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
    download: async (_url, fileName) => `file:///cache/${fileName}`,
    getFileNames: () => [...sourceUris.keys()],
  };
}
