import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,scripts,plugins,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ['src/model/configureArktype.ts', 'test/support/seedPropertyTests.ts'],
  },
});
