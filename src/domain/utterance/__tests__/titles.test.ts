import { parseAtReferenceTime as parse } from './parseAtReferenceTime';

describe('titles', () => {
  it.each([
    ['hey could you please remind me at 4 to ring the bank thanks', 'Ring the bank'],
    ['put pottery with Ana in my diary for friday', 'Pottery with Ana'],
    ['set a reminder for me that i need to descale the kettle on sunday', 'Descale the kettle'],
    ['i have a piano exam on the 20th remind me about it', 'Piano exam'],
    ["tomorrow is Leo's birthday", "Leo's birthday"],
    ['my ferry is at 6 am on saturday', 'Ferry'],
    ["don't let me forget to vote on sunday", 'Vote'],
    ['remind me at five two call the vet', 'Call the vet'],
  ])('removes the request words from "%s"', (text, title) => {
    expect(parse(text)).toMatchObject({ kind: 'reminder', title });
  });

  it.each([
    'Pick up The 9/11 Report',
    'Book a table for two',
    'Meeting on the second floor',
    'Buy 1/2 cup sugar',
    'Walk for 20 minutes',
    'Walk past five shops',
    'Go to movie night',
    'Turn the oven on',
    'Cancel the meeting',
    'Set the alarm',
    'Buy a timer',
    'iPhone repair',
  ])('keeps the subject "%s" whole', (title) => {
    const item = parse(`Remind me to ${title} tomorrow`);

    expect([item.title, item.date, item.time]).toEqual([title, '2027-03-11', undefined]);
  });

  it.each([
    ['remind me at five', 'Reminder'],
    ['alarm for 6 am', 'Alarm'],
    ['get me up at 7:15', 'Wake up'],
  ])('gives "%s" a default title', (text, title) => {
    expect(parse(text)).toMatchObject({ kind: 'reminder', title });
  });

  it('truncates a long title between words and keeps the text in the note', () => {
    const text = 'tomorrow ask the building manager about the broken radiator beside the kitchen window';

    expect(parse(text)).toMatchObject({
      title: 'Ask the building manager about the broken radiator beside',
      note: text,
    });
  });

  it.each([
    ['take my antibiotics', 'medicine'],
    ['pay the gas bill', 'bill'],
    ['check in for the flight', 'travel'],
    ['use up the leftovers', 'food'],
    ['call Bill', 'general'],
  ])('puts "%s" in the category %s', (subject, category) => {
    expect(parse(`remind me to ${subject} tomorrow`).category).toBe(category);
  });
});
