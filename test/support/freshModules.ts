import { vi } from 'vitest';

// Test files share a worker so that libraries load once, but each gets the project's own modules anew.
vi.resetModules();
