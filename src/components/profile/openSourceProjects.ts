interface OpenSourceProject {
  name: string;
  licence: string;
  /** The project's own page, which has the licence text and its copyright notice. */
  url: string;
}

function buildProject(name: string, licence: string, repository: string): OpenSourceProject {
  return { name, licence, url: `https://github.com/${repository}` };
}

export const OPEN_SOURCE_PROJECTS = {
  design: [
    buildProject('Plus Jakarta Sans', 'SIL Open Font License 1.1', 'tokotype/PlusJakartaSans'),
    buildProject('Ionicons', 'MIT', 'ionic-team/ionicons'),
  ],
  app: [
    buildProject('React', 'MIT', 'facebook/react'),
    buildProject('React Native', 'MIT', 'facebook/react-native'),
    buildProject('Expo', 'MIT', 'expo/expo'),
    buildProject('Reanimated', 'MIT', 'software-mansion/react-native-reanimated'),
    buildProject('Gesture Handler', 'MIT', 'software-mansion/react-native-gesture-handler'),
    buildProject('Async Storage', 'MIT', 'react-native-async-storage/async-storage'),
    buildProject('Zustand', 'MIT', 'pmndrs/zustand'),
    buildProject('Zod', 'MIT', 'colinhacks/zod'),
    buildProject('Chrono', 'MIT', 'wanasit/chrono'),
    buildProject('date-fns', 'MIT', 'date-fns/date-fns'),
    buildProject('Axios', 'MIT', 'axios/axios'),
    buildProject('i18n-js', 'MIT', 'fnando/i18n'),
    buildProject('fflate', 'MIT', '101arrowz/fflate'),
  ],
  server: [
    buildProject('PP-OCRv4 (PaddleOCR)', 'Apache 2.0', 'PaddlePaddle/PaddleOCR'),
    buildProject('PocketSphinx', 'BSD 2-Clause', 'cmusphinx/pocketsphinx'),
    buildProject('ONNX Runtime', 'MIT', 'microsoft/onnxruntime'),
    buildProject('sharp', 'Apache 2.0', 'lovell/sharp'),
    buildProject('Fastify', 'MIT', 'fastify/fastify'),
  ],
};
