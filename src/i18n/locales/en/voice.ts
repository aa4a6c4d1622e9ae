export const voice = {
  notice: {
    title: 'How your speech is heard',
    body: 'While you hold the button, your speech is sent to Snapdue’s server to be turned into text, and is not kept there. What you save stays on this phone.',
  },
  setUp: 'Set up voice',
  prompt: { title: 'Say what and when', body: 'A timer or a reminder, in English. Try:' },
  offline: 'Speech needs internet. You can still type.',
  startRecording: 'Start recording',
  stopRecording: 'Stop recording',
  listening: 'Listening…',
  hints: {
    disabled: { action: 'One moment', detail: 'Waiting for the microphone' },
    ready: { action: 'Hold and speak', detail: 'Works best somewhere quiet' },
    releasedEarly: { action: 'Keep holding while you speak', detail: 'Let go when you’ve finished' },
    listening: { action: 'Release when you’re done', detail: 'Slide away to cancel' },
    cancelPending: { action: 'Release to cancel', detail: 'Slide back to carry on' },
    finishing: { action: 'Finishing up…', detail: 'The microphone is off' },
  },
  typeInstead: 'Type instead',
  typing: {
    title: 'Type it',
    label: 'What and when',
    placeholder: 'Dentist on Friday at 3',
  },
  transcript: 'Your words',
  correct: 'Correct the text',
  fillInManually: 'Fill in manually',
  tryAgain: 'Try again',
  denied: {
    title: 'Microphone access is off',
    body: 'Allow the microphone in Settings to talk to Snapdue. It’s on only while you’re recording.',
  },
  failures: {
    notEnoughDetail: {
      title: 'Not enough detail',
      body: 'Nothing was created. Say what and when, like “Call Sam tomorrow at five”.',
    },
    silence: {
      title: 'Didn’t hear anything',
      body: 'Hold the button the whole time, and speak close to the phone.',
    },
    interrupted: {
      title: 'Recording stopped',
      body: 'Something interrupted it. What you said up to then is above.',
    },
    microphoneError: {
      title: 'The microphone didn’t start',
      body: 'A call or another app may be using it.',
    },
    unreachable: {
      title: 'Couldn’t connect',
      body: 'Snapdue’s server couldn’t be reached. Check your connection and try again.',
    },
    dropped: {
      title: 'Connection lost',
      body: 'The end of what you said may be missing. Fill it in yourself, or try again.',
    },
    timeout: {
      title: 'That took too long',
      body: 'The server didn’t answer within 10 seconds. Fill it in yourself, or try again.',
    },
    busy: {
      title: 'Voice is busy',
      body: 'Snapdue’s server has a lot to hear. Wait a moment and try again.',
    },
    unavailable: {
      title: 'Voice is unavailable',
      body: 'Snapdue’s server can’t turn speech into text right now. You can still fill it in yourself.',
    },
  },
};
