version: '2'
linters:
  enable: [bodyclose, depguard, errorlint, misspell, nilerr, revive, unconvert, usestdlibvars]
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/quintet/**', '!$test']
          deny:
            - { pkg: quintet/server/dev, desc: Production code does not import stand-ins. }
            - { pkg: quintet/server/test, desc: Production code does not import fakes. }
        adapters:
          files: ['**/internal/**', '!**/internal/app/**', '!$test']
          deny:
            - { pkg: quintet/server/internal/app$, desc: Only entry points import the wiring. }
        domain:
          files:
            - '**/internal/{account,attachment,auth,credit,huddle,live,panel,speech}/**'
            - '!$test'
          deny:
            - { pkg: github.com/gin-gonic, desc: Domain packages do not import Gin. }
            - { pkg: github.com/zishang520, desc: Domain packages do not import socket.io. }
            - { pkg: quintet/server/api, desc: Adapters map domain types to API types. }
            - {
                pkg: quintet/server/internal/httpapi,
                desc: Domain packages do not import adapters.,
              }
            - { pkg: quintet/server/internal/jobs, desc: Domain packages do not import adapters. }
            - { pkg: quintet/server/internal/mail, desc: Domain packages do not import adapters. }
            - {
                pkg: quintet/server/internal/openaicompat,
                desc: Domain packages do not import adapters.,
              }
            - {
                pkg: quintet/server/internal/realtime,
                desc: Domain packages do not import adapters.,
              }
  exclusions:
    presets: [comments, std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [quintet/server]
