import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createDesignTokensPlugin } from './design-tokens-plugin.ts';

export default defineConfig({
  plugins: [react(), createDesignTokensPlugin()],
  build: {
    // The content security policy forbids data: URLs.
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: {
        // Libraries change less often than the app, so browsers keep them across releases.
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ },
            { name: 'libraries', test: /node_modules/ },
          ],
        },
      },
    },
  },
});
