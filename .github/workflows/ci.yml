name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  checks:
    runs-on: ubuntu-24.04
    timeout-minutes: 40
    steps:
      - uses: actions/checkout@v6
      - uses: actions/setup-node@v6
        with: { node-version: 24, cache: npm }
      - run: bash .ci/run
      - uses: actions/upload-artifact@v6
        if: failure()
        with: { name: browser-failures, path: test-results }

  package:
    runs-on: ubuntu-24.04
    timeout-minutes: 40
    steps:
      - uses: actions/checkout@v6
        with: { fetch-depth: 0 }
      - uses: actions/setup-node@v6
        with: { node-version: 24, cache: npm }
      - run: npm run check-package

  image:
    runs-on: ubuntu-24.04
    timeout-minutes: 20
    steps:
      - uses: actions/checkout@v6
      - run: cp .env.example .env && POSTGRES_PASSWORD=unused docker compose config --quiet
      - run: docker build --tag lawn .
      - run: docker run --detach --name lawn --publish 127.0.0.1:3000:3000 lawn demo --empty
      - run: curl --fail --retry 30 --retry-delay 2 --retry-all-errors http://127.0.0.1:3000/api/health
      - run: docker logs lawn
        if: failure()
