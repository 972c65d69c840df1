import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile() {
  const file = new File(Paths.cache, 'resized.jpg');
  file.create({ overwrite: true });
  file.write('jpeg bytes');
  return file.uri;
}

test('persist moves a file from the cache to the documents, and returns only its name', async () => {
  const cachedUri = createCachedFile();
  const fileName = await files.persist(cachedUri);
  expect(fileName).toMatch(/^[\w-]+\.jpg$/);
  expect(files.getUri(fileName)).toBe(new File(Paths.document, fileName).uri);
  expect(await new File(files.getUri(fileName)).text()).toBe('jpeg bytes');
  expect(new File(cachedUri).exists).toBe(false);
});

test('remove deletes a kept file, and accepts one that is gone', async () => {
  const fileName = await files.persist(createCachedFile());
  await files.remove(fileName);
  await files.remove(fileName);
  expect(new File(files.getUri(fileName)).exists).toBe(false);
});

test('a shared text file replaces an earlier one of the same name', async () => {
  const textFile = { fileName: 'crawl.ics', mimeType: 'text/calendar' };
  await sharing.shareTextFile({ ...textFile, contents: 'first' });
  await sharing.shareTextFile({ ...textFile, contents: 'second' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('second');
  expect(options).toEqual({ mimeType: 'text/calendar' });
});
