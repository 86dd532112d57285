import { request, type FullConfig } from '@playwright/test';

const COLD_BUILD_TIMEOUT_MS = 15 * 60_000;
const BUNDLE_URL = /(?<=")\/[^"\s]+\.bundle\?platform=web[^"\s]+/g;

/** Has Metro build the app, its workers and its lazy chunks, so that no test waits for a build. */
export default async function warmUpBundler({ projects }: FullConfig) {
  const client = await request.newContext({
    baseURL: projects[0]?.use.baseURL,
    timeout: COLD_BUILD_TIMEOUT_MS,
  });
  // Iterating a Set also visits the entries that are added meanwhile.
  const urls = new Set(['/']);
  for (const url of urls) {
    const response = await client.get(url);
    const text = await response.text();
    if (!response.ok()) throw new Error(`Metro could not build ${url}: ${text}`);
    for (const [bundleUrl] of text.matchAll(BUNDLE_URL)) urls.add(bundleUrl);
  }
  await client.dispose();
}
