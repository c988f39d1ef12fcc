const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => undefined) };

const recorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(async () => undefined),
  record: jest.fn(),
  stop: jest.fn(async () => undefined),
  getStatus: () => ({ metering: -30 }),
};

module.exports = {
  player,
  recorder,
  AudioModule: { AudioRecorder: jest.fn(() => recorder) },
  RecordingPresets: { HIGH_QUALITY: { ios: {}, android: {} } },
  createAudioPlayer: jest.fn(() => player),
  useAudioPlayer: jest.fn(() => player),
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 4 }),
  setAudioModeAsync: jest.fn(async () => undefined),
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
};
