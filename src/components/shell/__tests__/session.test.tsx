import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../../../test/renderApp';

async function returnFromBackground(services, regionChanges) {
  const region = services.getRegion();
  act(() => services.setForeground(false));
  services.getRegion = () => ({ ...region, ...regionChanges });
  act(() => services.setForeground(true));
  await advanceTime(0);
}

it('reloads when the time zone changed in the background', async () => {
  const { services } = await renderApp();

  await returnFromBackground(services, { timeZone: 'Asia/Tokyo' });

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

it('follows a change of the system language without reloading', async () => {
  const { services } = await renderApp();

  await returnFromBackground(services, { languageTag: 'zh-Hans-CN' });

  expect(screen.getByText('还没有内容')).toBeOnTheScreen();
  expect(services.reloadApp).not.toHaveBeenCalled();
});

it('shows the new day on return to the foreground', async () => {
  const { services } = await renderApp();
  jest.setSystemTime(new Date(2027, 2, 11, 7, 0));

  await returnFromBackground(services, {});

  expect(screen.getByText('Thursday 11 March')).toBeOnTheScreen();
});
