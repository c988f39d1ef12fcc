packages:
  - packages/*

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
