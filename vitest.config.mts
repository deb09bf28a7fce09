import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Plain TypeScript runs here. Tests that need React Native end in .test.tsx and run under Jest.
export default defineConfig({
    resolve: { alias: { '@': fileURLToPath(new URL('./sources', import.meta.url)) } },
    test: {
        include: ['{sources,dev,test}/**/*.test.ts'],
        setupFiles: ['test/support/setup.ts', 'test/support/freshModules.ts'],
        testTimeout: 60_000,
        pool: 'threads',
        isolate: false,
    },
});
