import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseUtterance } from '../domain/utterance/parseUtterance';
import { formatTranscript } from '../domain/voice/formatTranscript';
import { selectTranscript } from '../domain/voice/selectTranscript';
import type { Stores } from './createStores';
import { addDraft } from './drafts';
import { startDictation, type Dictation, type DictationFailure } from './startDictation';

export const LEVEL_HISTORY_LENGTH = 17;
const MIN_HOLD_MS = 400;

export type VoiceFailure = DictationFailure | 'interrupted' | 'silence' | 'notEnoughDetail';

type VoiceStep =
  | { name: 'ready' | 'releasedEarly' | 'listening' | 'finishing' }
  | { name: 'failed'; failure: VoiceFailure }
  | { name: 'review'; reviewId: string };

export interface VoiceState {
  step: VoiceStep;
  /** The transcript so far, or the typed text. */
  text: string;
  /** The latest input levels from 0 to 1, newest first. */
  levels: number[];
  startListening(): void;
  finishListening(): void;
  /** Stops a recording that the user did not end, and keeps its text. */
  interruptListening(): void;
  /** Discards the recording and the text. */
  reset(): void;
  submitText(text: string): void;
}

/** The state of one visit to the voice screen. `locale` decides the order of a numeric date. */
export function createVoiceStore(stores: Stores, locale: string): StoreApi<VoiceState> {
  const { services } = stores;
  let dictation: Dictation | undefined;
  let startedAtMs = 0;

  return createStore<VoiceState>((set, get) => {
    function fail(failure: VoiceFailure): void {
      services.feedback.playHaptic('warning');
      set({ step: { name: 'failed', failure } });
    }

    function discardDictation(name: 'ready' | 'releasedEarly'): void {
      dictation?.abort();
      set({ step: { name }, text: '', levels: [] });
    }

    function submitText(text: string): void {
      set({ text });
      if (text === '') return fail('silence');
      const item = parseUtterance(text, new Date(), locale);
      if (item.kind === 'none') return fail('notEnoughDetail');
      const reviewId = services.createId();
      addDraft(stores, item, { reviewId });
      set({ step: { name: 'review', reviewId } });
    }

    return {
      step: { name: 'ready' },
      text: '',
      levels: [],
      submitText,
      reset: () => discardDictation('ready'),

      startListening() {
        dictation?.abort();
        // iOS mutes haptics once the microphone is on.
        services.feedback.playHaptic('tap');
        startedAtMs = Date.now();
        set({ step: { name: 'listening' }, text: '', levels: [] });
        const partialTexts: string[] = [];
        dictation = startDictation(services, {
          onLevel: (level) => set({ levels: [level, ...get().levels].slice(0, LEVEL_HISTORY_LENGTH) }),
          onPartial(text) {
            set({ text: formatTranscript(text) });
            partialTexts.push(get().text);
          },
          onAudioEnd: () => set({ step: { name: 'finishing' }, levels: [] }),
          onFinal: (text) =>
            submitText(selectTranscript(partialTexts, formatTranscript(text), new Date(), locale)),
          onFailure: fail,
        });
      },

      finishListening() {
        if (get().step.name !== 'listening') return;
        if (Date.now() - startedAtMs < MIN_HOLD_MS) discardDictation('releasedEarly');
        else dictation?.finish();
      },

      interruptListening() {
        if (get().step.name !== 'listening') return;
        if (get().text === '') return discardDictation('ready');
        dictation?.abort();
        fail('interrupted');
      },
    };
  });
}
