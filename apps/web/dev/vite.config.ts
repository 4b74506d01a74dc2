import { defineConfig, mergeConfig } from 'vite';
import createProductionConfig from '../vite.config.ts';

const SERVER_URL = `http://${process.env.HOST ?? '127.0.0.1'}:${process.env.PORT ?? 8080}`;

export default defineConfig(environment =>
  mergeConfig(createProductionConfig(environment), {
    root: import.meta.dirname,
    clearScreen: false,
    server: {
      host: '127.0.0.1',
      // As in production, every path outside the web client belongs to the server.
      proxy: { '^/(?!app(/|$)|$)': { target: SERVER_URL, ws: true } },
    },
  })
);
