export { VoiceScreen as default } from '../src/components/voice/VoiceScreen';
