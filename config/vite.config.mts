import {resolve} from 'node:path';

import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import reactNativeWeb from 'vite-plugin-react-native-web';

const inProject = (path: string) => resolve(import.meta.dirname, '..', path);

const USES_WORKLETS =
  /node_modules\/(react-native-(draggable-flatlist|reanimated|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/;

/** Without it, drags and sheets silently do nothing in a browser. */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: USES_WORKLETS,
      code: /worklet|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
});

export default defineConfig({
  root: inProject('dev'),
  plugins: [worklets(), react(), reactNativeWeb()],
  resolve: {alias: {'@recado': inProject('src'), '@i18n': inProject('i18n')}},
  optimizeDeps: {rolldownOptions: {plugins: [worklets()]}},
  build: {
    outDir: inProject('dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
});
