export default function CrawlsScreen() {
  return null;
}
