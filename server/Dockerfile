FROM node:20-bookworm-slim

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app

COPY package.json package-lock.json ./
RUN npm ci --omit=dev && npm cache clean --force

COPY drizzle drizzle
COPY src src

USER node
EXPOSE 3000

# The same image runs `node src/worker.js` and `node src/cli.js <command>`.
CMD ["node", "src/main.js"]
