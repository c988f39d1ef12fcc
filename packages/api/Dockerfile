# Build from the repository's root: docker build -f packages/api/Dockerfile .
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-slim
COPY --from=build /tmp/voice-task-organizer-*.tgz /tmp/package.tgz
RUN npm install --global /tmp/package.tgz \
  && rm -rf /tmp/package.tgz /root/.npm \
  && install -d -o node -g node /data
USER node
WORKDIR /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/v1/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["voice-task-organizer"]
