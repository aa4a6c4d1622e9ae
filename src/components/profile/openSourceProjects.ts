interface OpenSourceProject {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  /** The project's own page, which has the licence text and its copyright notice. */
  url: string;
  /** The npm package whose manifest states `licence`, if there is one. */
  packageName: string | undefined;
}

function buildProject(
  name: string,
  licence: string,
  repository: string,
  packageName?: string,
): OpenSourceProject {
  return { name, licence, url: `https://github.com/${repository}`, packageName };
}

export const OPEN_SOURCE_PROJECTS = {
  design: [
    buildProject(
      'Plus Jakarta Sans',
      'OFL-1.1',
      'tokotype/PlusJakartaSans',
      '@expo-google-fonts/plus-jakarta-sans',
    ),
    buildProject('Ionicons', 'MIT', 'ionic-team/ionicons', '@expo/vector-icons'),
  ],
  app: [
    buildProject('React', 'MIT', 'facebook/react', 'react'),
    buildProject('React Native', 'MIT', 'react/react-native', 'react-native'),
    buildProject('Expo', 'MIT', 'expo/expo', 'expo'),
    buildProject('Reanimated', 'MIT', 'software-mansion/react-native-reanimated', 'react-native-reanimated'),
    buildProject('Worklets', 'MIT', 'software-mansion/react-native-reanimated', 'react-native-worklets'),
    buildProject(
      'Gesture Handler',
      'MIT',
      'software-mansion/react-native-gesture-handler',
      'react-native-gesture-handler',
    ),
    buildProject('Screens', 'MIT', 'software-mansion/react-native-screens', 'react-native-screens'),
    buildProject('SVG', 'MIT', 'react-native-community/react-native-svg', 'react-native-svg'),
    buildProject(
      'Safe Area Context',
      'MIT',
      'AppAndFlow/react-native-safe-area-context',
      'react-native-safe-area-context',
    ),
    buildProject(
      'Keyboard Controller',
      'MIT',
      'kirillzyusko/react-native-keyboard-controller',
      'react-native-keyboard-controller',
    ),
    buildProject('Modal', 'MIT', 'react-native-modal/react-native-modal', 'react-native-modal'),
    buildProject(
      'DateTimePicker',
      'MIT',
      'react-native-datetimepicker/datetimepicker',
      '@react-native-community/datetimepicker',
    ),
    buildProject(
      'Image Zoom',
      'MIT',
      'likashefqet/react-native-image-zoom',
      '@likashefqet/react-native-image-zoom',
    ),
    buildProject(
      'Async Storage',
      'MIT',
      'react-native-async-storage/async-storage',
      '@react-native-async-storage/async-storage',
    ),
    buildProject('Zustand', 'MIT', 'pmndrs/zustand', 'zustand'),
    buildProject('Zod', 'MIT', 'colinhacks/zod', 'zod'),
    buildProject('Chrono', 'MIT', 'wanasit/chrono', 'chrono-node'),
    buildProject('date-fns', 'MIT', 'date-fns/date-fns', 'date-fns'),
    buildProject('Axios', 'MIT', 'axios/axios', 'axios'),
    buildProject('i18n-js', 'MIT', 'fnando/i18n', 'i18n-js'),
    buildProject('fflate', 'MIT', '101arrowz/fflate', 'fflate'),
  ],
  server: [
    buildProject('PP-OCRv4 (PaddleOCR)', 'Apache-2.0', 'PaddlePaddle/PaddleOCR'),
    buildProject('PocketSphinx', 'BSD-2-Clause', 'cmusphinx/pocketsphinx'),
    buildProject('ONNX Runtime', 'MIT', 'microsoft/onnxruntime', 'onnxruntime-node'),
    buildProject('sharp', 'Apache-2.0', 'lovell/sharp', 'sharp'),
    buildProject('libvips', 'LGPL-3.0-or-later', 'lovell/sharp-libvips'),
    buildProject('Fastify', 'MIT', 'fastify/fastify', 'fastify'),
    buildProject('Koffi', 'MIT', 'Koromix/koffi', 'koffi'),
    buildProject('onnx-proto', 'MIT', 'chaosmail/onnx-proto', 'onnx-proto'),
    buildProject('ws', 'MIT', 'websockets/ws', 'ws'),
  ],
};
