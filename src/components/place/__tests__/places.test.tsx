import { screen } from '@testing-library/react-native';
import { buildPlace } from '../../../../test/buildRecords';
import { advanceTime, press, renderApp, typeText } from '../../../../test/renderApp';

const HOURS = 'Mon–Fri 09:00–18:30; Sat 10:00–14:00; Sun closed';

function renderList(overrides, options = {}) {
  return renderApp({ url: '/places', records: { places: [buildPlace(overrides)] }, ...options });
}

describe('a place’s hours on a Wednesday', () => {
  it.each([
    [HOURS, 'Today 09:00–18:30'],
    ['Mon–Sun 09:00–12:00, 14:00–24:00', 'Today 09:00–12:00, 14:00–00:00'],
    ['Mon–Sun 00:00–24:00', 'Open 24 hours today'],
    ['周三休息', 'Closed today'],
    ['Sat–Sun 10:00–16:00', 'No hours listed for today'],
    ['Ring the bell after dark', 'Ring the bell after dark'],
  ])('shows %j as %j', async (hours, expected) => {
    await renderList({ hours });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('follows a 12-hour clock', async () => {
    const getRegion = () => ({ languageTag: 'en-US', firstWeekdayIndex: 0, uses24HourClock: false });

    await renderList({ hours: HOURS }, { services: { getRegion } });

    expect(screen.getByText(/Today 9:00\sAM–6:30\sPM/)).toBeOnTheScreen();
  });

  it('follows the app’s language', async () => {
    await renderList({ hours: HOURS }, { settings: { language: 'zh-Hans' } });

    expect(screen.getByText('今天 09:00–18:30')).toBeOnTheScreen();
  });

  it('changes at midnight', async () => {
    await renderList({ hours: 'Wed 09:00–18:00; Thu closed' }, { now: new Date(2027, 2, 10, 23, 59) });

    await advanceTime(60_000);

    expect(screen.getByText('Closed today')).toBeOnTheScreen();
  });
});

describe('the place list', () => {
  it('lists a place that was added by hand, with its features', async () => {
    await renderApp({ url: '/places' });

    await press('Add a place');
    await typeText('Name', 'City Library');
    await typeText('Features', 'Wi-Fi');
    await press('Save');

    expect(screen.getByRole('button', { name: 'City Library' })).toBeOnTheScreen();
    expect(screen.getByText('Wi-Fi')).toBeOnTheScreen();
  });

  it('deletes a place', async () => {
    await renderList({});

    await press('Delete Elm Pharmacy');

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });
});

describe('the Places row on Home', () => {
  it('opens a detail with the hours of the whole week', async () => {
    await renderList({ hours: HOURS }, { url: '/' });

    await press(/^Elm Pharmacy/);

    const rows = screen.getAllByText(/^(\d\d:\d\d–\d\d:\d\d|Closed)$/).map(({ props }) => props.children);
    expect(rows).toEqual([...Array(5).fill('09:00–18:30'), '10:00–14:00', 'Closed']);
  });
});
