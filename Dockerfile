FROM node:22-bookworm-slim AS build
WORKDIR /source

# The manifests come first, so that a change of code does not install everything again.
COPY package.json package-lock.json ./
COPY app/package.json app/
COPY core/package.json core/
COPY server/package.json server/
RUN npm ci --ignore-scripts

COPY . .
RUN npm pack && npm install --prefix /opt/meters --no-audit --no-fund ./household-meter-reading-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/meters /opt/meters
ENV PATH=/opt/meters/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["household-meter-reading"]
CMD ["serve"]
