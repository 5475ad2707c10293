"""The fault run, started with `npm run test:faults`. docs/development.md describes its method."""
