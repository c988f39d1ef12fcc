// A phone with the on-device model. Tests play the recogniser's part through `emit`.
const listeners = new Set();

const emit = (name, payload = null) =>
  [...listeners].filter((entry) => entry.name === name).forEach(({ listener }) => listener(payload));

const ExpoSpeechRecognitionModule = {
  addListener(name, listener) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  start: jest.fn(),
  stop: jest.fn(() => void Promise.resolve().then(() => emit('end'))),
  abort: jest.fn(),
  getSupportedLocales: jest.fn(async () => ({ locales: ['en-US'], installedLocales: ['en-US'] })),
  supportsOnDeviceRecognition: jest.fn(() => true),
  isRecognitionAvailable: jest.fn(() => true),
  requestSpeechRecognizerPermissionsAsync: jest.fn(async () => ({ granted: true })),
  androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_success' })),
  setAudioSessionActiveIOS: jest.fn(),
};

const hear = (transcript, isFinal = true) => emit('result', { isFinal, results: [{ transcript }] });

module.exports = { ExpoSpeechRecognitionModule, emit, hear };
