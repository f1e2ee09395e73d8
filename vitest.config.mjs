import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/*.test.ts'],
    exclude: ['node_modules', 'dist', 'e2e/phone', 'e2e/web'],
    // Generous, since CI machines are small and no test here measures time.
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
