packages:
  - packages/*

# npm reads the root manifest when it installs from git, and does not know `workspace:`.
overrides:
  '@organizer/shared': workspace:*

# None of these install scripts is needed, and some would download binaries from outside npm.
ignoredBuiltDependencies:
  - '@firebase/util'
  - '@prisma/client'
  - '@prisma/engines'
  - '@scarf/scarf'
  - esbuild
  - prisma
  - protobufjs
  - unrs-resolver
# Keeps list rows in reading order on the web, for the Tab key and screen readers.
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
