import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const { PORT } = process.env;

export default defineConfig({
  root: 'dev/browser',
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  server: {
    host: '127.0.0.1',
    ...(PORT && { port: Number(PORT), strictPort: true }),
    warmup: { clientFiles: ['./main.js'] },
  },
  build: { outDir: '../../build/browser', emptyOutDir: true },
});
