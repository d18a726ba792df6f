import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../../../dev/testing/renderApp';

const mockRenderNavigation = jest.fn();
jest.mock('../../../navigation/AppNavigation', () => () => mockRenderNavigation());

test('a rendering error is reported, and the app can be drawn again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Rendering failed');
  mockRenderNavigation.mockImplementation(() => {
    throw error;
  });
  const { crashReports } = renderApp();
  await screen.findByText('Something went wrong');
  expect(crashReports.reportError).toHaveBeenCalledWith(error);

  mockRenderNavigation.mockReset().mockReturnValue(null);
  await press('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(mockRenderNavigation).toHaveBeenCalled();
});
