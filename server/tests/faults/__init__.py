"""The fault run, started with `npm run test:faults`. docs/fault-testing.md describes its method."""
