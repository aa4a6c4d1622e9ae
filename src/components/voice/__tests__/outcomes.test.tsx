import { act, screen } from '@testing-library/react-native';
import { createScriptedTranscriber } from '../../../../dev/fakes/createFakeTranscriber';
import { createFakeMicrophone } from '../../../../test/fakes/createFakeMicrophone';
import { advanceTime, press, typeText } from '../../../../test/renderApp';
import { hold, openVoice, speak } from './voiceActions';

const BILL_TRANSCRIPT = 'Remind me to pay the gas bill on Friday at six';

describe('a complete request', () => {
  it('saves a reminder only after the review card', async () => {
    const { getRecords } = await openVoice();
    await speak();
    expect(screen.getByText(BILL_TRANSCRIPT)).toBeOnTheScreen();
    expect(getRecords('reminders')).toEqual([]);

    await press('Save');

    expect(getRecords('reminders')).toMatchObject([
      { title: 'Pay the gas bill', date: '2027-03-12', time: '18:00', category: 'bill' },
    ]);
    expect(screen).toHavePathname('/');
  });

  it('starts a countdown', async () => {
    const { getRecords } = await openVoice({ transcript: 'tea three minutes' });
    await speak();

    await press('Save');

    expect(getRecords('countdowns')).toMatchObject([{ typeId: 'tea', durationSec: 180, state: 'running' }]);
  });
});

describe('too little detail', () => {
  it('acceptance 7: saying only "remind me" creates nothing and shows the manual prompt', async () => {
    const { getRecords } = await openVoice({ transcript: 'remind me' });

    await speak();

    expect(screen.getByText('Not enough detail')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fill in manually' })).toBeOnTheScreen();
    expect(['reminders', 'countdowns', 'drafts'].flatMap(getRecords)).toEqual([]);
  });

  it('carries the transcript into the note, and the subject into the title', async () => {
    const { getRecords } = await openVoice({ transcript: 'remind me to call sam' });
    await speak();

    await press('Fill in manually');
    await press('Save');

    expect(getRecords('reminders')).toMatchObject([{ title: 'Call sam', note: 'Remind me to call sam' }]);
    expect(screen).toHavePathname('/');
  });

  it('keeps a transcript that is too long for a note, and shows the limit', async () => {
    await openVoice({ transcript: 'hello '.repeat(100) });
    await speak();

    await press('Fill in manually');

    expect(screen.getByLabelText('Note').props.value.length).toBeGreaterThan(500);
    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  it('returns to the microphone on Try again', async () => {
    await openVoice({ transcript: 'remind me' });
    await speak();

    await press('Try again');

    expect(screen.getByText('Hold and speak')).toBeOnTheScreen();
  });

  it('tells silence apart from a thin request', async () => {
    await openVoice({ transcript: '' });

    await speak();

    expect(screen.getByText('Didn’t hear anything')).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  it('keeps the partial text of a dropped socket for the manual form', async () => {
    const { microphone } = await openVoice({ mode: 'dropping', transcript: 'remind me to pay' });
    await hold();
    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
    expect(microphone.isRecording).toBe(false);

    await press('Fill in manually');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Remind me to pay');
  });

  it('flags a repeat that the manual form cannot hold', async () => {
    await openVoice({ mode: 'dropping', transcript: 'bins out every other week' });
    await hold();

    await press('Fill in manually');

    expect(screen.getByText('Check this')).toBeOnTheScreen();
  });

  it('keeps the partial text when no final text arrives within 10 seconds', async () => {
    await openVoice({ mode: 'slow' });
    await speak();
    await advanceTime(9700);
    expect(screen.getByText('Finishing up…')).toBeOnTheScreen();

    await advanceTime(100);

    expect(screen.getByText('That took too long')).toBeOnTheScreen();
    expect(screen.getByText(BILL_TRANSCRIPT)).toBeOnTheScreen();
  });

  it('ignores a final text that arrives after the timeout', async () => {
    await openVoice({ mode: 'slow' });
    await speak();

    await advanceTime(20_000);

    expect(screen.getByText('That took too long')).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', 'Couldn’t connect'],
    ['refusing', 'Voice is busy'],
  ])('of a server that is %s stops the microphone and is not retried', async (mode, title) => {
    const { microphone, transcriber } = await openVoice({ mode });

    await hold(30_000);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(microphone.isRecording).toBe(false);
    expect(transcriber.transcriptions).toHaveLength(1);
  });

  it('of the speech engine says that voice is unavailable', async () => {
    await openVoice({ services: { transcriber: createScriptedTranscriber({ failure: 'unavailable' }) } });

    await hold();

    expect(screen.getByText('Voice is unavailable')).toBeOnTheScreen();
  });

  it('of the microphone closes the transcription', async () => {
    const microphone = { ...createFakeMicrophone(), record: () => Promise.reject(new Error('in use')) };
    const { transcriber } = await openVoice({ services: { microphone } });

    await hold();

    expect(screen.getByText('The microphone didn’t start')).toBeOnTheScreen();
    expect(transcriber.transcriptions[0].close).toHaveBeenCalled();
  });
});

describe('typed text', () => {
  it('goes through the same parser, even offline', async () => {
    const { getRecords, services } = await openVoice();
    act(() => services.setOnline(false));

    await press('Type instead');
    await typeText('What and when', ' Dentist tomorrow at 3pm ');
    await press('Continue');
    await press('Save');

    expect(getRecords('reminders')).toMatchObject([{ title: 'Dentist', date: '2027-03-11', time: '15:00' }]);
  });

  it('replaces the reviewed item when it corrects the transcript', async () => {
    const { getRecords } = await openVoice({ transcript: 'timer for fifty minutes' });
    await speak();

    await press('Correct the text');
    await typeText('What and when', 'Timer for fifteen minutes');
    await press('Continue');
    await press('Save');

    expect(getRecords('countdowns')).toMatchObject([{ durationSec: 900 }]);
  });

  it.each(['Cancel', 'Continue'])(
    'keeps the edits on the review card after %s with no change',
    async (name) => {
      await openVoice();
      await speak();
      await typeText('Title', 'Pay British Gas');

      await press('Correct the text');
      await press(name);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay British Gas');
    },
  );

  it('is not discarded without a question', async () => {
    await openVoice();
    await press('Type instead');
    await typeText('What and when', 'Dentist');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
